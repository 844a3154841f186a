import { isPlaced, metresBetween } from "@kerbhound/domain/geo";
import { HOLD_MINUTES } from "@kerbhound/domain/reservation";
import { useState, type ReactNode } from "react";

import { useLiveVehicles } from "../../lib/fleet/use-live-fleet";
import { dotted, formatDistance } from "../../lib/format/quantities";
import { useMyPosition } from "../../lib/location/my-position";
import { useUnits } from "../../lib/settings/preferences-store";
import { describeRoom, fillOf, nameVehicles } from "../../lib/spots/spot-wording";
import { FEW_SPOTS, useNearestSpots } from "../../lib/spots/use-nearest-spots";
import { useSpots } from "../../lib/spots/use-spots";
import { GrowingRows } from "../ui/growing-rows";
import { Loaded } from "../ui/loaded";
import { OptionRow } from "../ui/option-row";
import { SearchBox } from "../ui/search-box";
import { Sheet } from "../ui/sheet";
import { NoSpots } from "./no-spots";
import { useReserveControls } from "./use-reserve-controls";

interface Props {
  vehicleIds: Iterable<string>;
  onReserved: () => void;
  onClose: () => void;
}

/** Reserving, from the vehicles' side. */
export function ChooseSpotSheet(props: Props): ReactNode {
  const units = useUnits();
  const query = useSpots();
  const spots = query.data?.items ?? [];
  const vehicles = useLiveVehicles(props.vehicleIds);
  const myPosition = useMyPosition();
  const lead = vehicles.find(isPlaced);
  const from = lead ?? myPosition;
  const [text, setText] = useState("");
  const [chosenId, setChosenId] = useState<string>();
  const rows = useNearestSpots(spots, from, text);
  const chosen = spots.find(({ id }) => id === chosenId);

  return (
    <Sheet
      tall
      title={`Reserve ${nameVehicles(vehicles.map(({ code }) => code))}`}
      subtitle={dotted(`Held for ${HOLD_MINUTES} min`, lead && `nearest to ${lead.code} first`)}
      pinned={
        spots.length > FEW_SPOTS && (
          <SearchBox placeholder="Search spots" value={text} onChangeText={setText} />
        )
      }
      {...useReserveControls({ ...props, spot: chosen, choosing: "spot" })}
    >
      <Loaded query={query} shape="part">
        {() =>
          rows.length === 0 ? (
            <NoSpots searched={spots.length > 0} />
          ) : (
            <GrowingRows items={rows} first={20}>
              {(spot) => (
                <OptionRow
                  key={spot.id}
                  single
                  label={spot.name}
                  note={dotted(
                    describeRoom(spot),
                    fillOf(spot),
                    from && formatDistance(metresBetween(from, spot), units),
                  )}
                  chosen={spot === chosen}
                  onPress={() => setChosenId(spot.id)}
                />
              )}
            </GrowingRows>
          )
        }
      </Loaded>
    </Sheet>
  );
}
