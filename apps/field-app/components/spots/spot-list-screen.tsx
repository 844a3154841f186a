import type { Spot } from "@kerbhound/domain/spot";
import { freeSlots } from "@kerbhound/domain/spot-rules";
import { memo, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useOffline } from "../../lib/backend/connection-store";
import { countOf, dotted } from "../../lib/format/quantities";
import { useVisit } from "../../lib/lists/use-visit";
import { useMyPosition } from "../../lib/location/my-position";
import { useIsSupervisor } from "../../lib/session/use-me";
import { openSpotEditor } from "../../lib/spots/open-spot";
import { FEW_SPOTS, useNearestSpots } from "../../lib/spots/use-nearest-spots";
import { useSpots } from "../../lib/spots/use-spots";
import { CARD_GAP } from "../../lib/theme/metrics";
import { Column } from "../ui/layout";
import { Loaded, RefreshFailure, type Loadable } from "../ui/loaded";
import { LongList } from "../ui/long-list";
import { ScrollBody, TabScreen, Toolbar } from "../ui/screen";
import { SearchBox } from "../ui/search-box";
import { Segments } from "../ui/segments";
import { SquareButton } from "../ui/square-button";
import { MapPane } from "./map-pane";
import { NoSpots } from "./no-spots";
import { SpotCard } from "./spot-card";
import { SpotsMap } from "./spots-map";

const VIEWS = [
  { value: "list", label: "List" },
  { value: "map", label: "On a map" },
] as const;

function renderSpot({ item }: { item: Spot }): ReactElement {
  return <SpotCard spot={item} />;
}

function summarise(spots: readonly Spot[]): string {
  const free = spots.reduce((sum, spot) => sum + (spot.active ? freeSlots(spot) : 0), 0);
  return dotted(countOf(spots.length, "spot"), `${countOf(free, "slot")} free`);
}

function SpotBrowser({ spots, query }: { spots: Spot[]; query: Loadable<unknown> }): ReactNode {
  const [view, setView] = useState<"list" | "map">("list");
  const [text, setText] = useState("");
  const [visit, reorder] = useVisit();
  const rows = useNearestSpots(spots, useMyPosition(), text, visit);

  return (
    <>
      <Toolbar>
        <Column gap={8} style={styles.controls}>
          <RefreshFailure query={query} />
          {spots.length > FEW_SPOTS && (
            <SearchBox placeholder="Search spots" value={text} onChangeText={setText} />
          )}
          <Segments options={VIEWS} value={view} onChange={setView} />
        </Column>
      </Toolbar>
      {rows.length === 0 ? (
        <ScrollBody>
          <NoSpots searched />
        </ScrollBody>
      ) : view === "map" ? (
        <MapPane>{(size) => <SpotsMap spots={rows} question={text} size={size} />}</MapPane>
      ) : (
        <LongList
          key={text}
          data={rows}
          renderItem={renderSpot}
          refreshing={false}
          onRefresh={() => {
            reorder();
            query.refetch();
          }}
        />
      )}
    </>
  );
}

export const SpotListScreen = memo(function SpotListScreen(): ReactNode {
  const query = useSpots();
  const spots = query.data?.items ?? [];
  const offline = useOffline();
  return (
    <TabScreen
      title="Spots"
      subtitle={spots.length > 0 ? summarise(spots) : undefined}
      actions={
        useIsSupervisor() && (
          <SquareButton
            name="New spot"
            icon="add-outline"
            disabled={offline}
            onPress={() => openSpotEditor()}
          />
        )
      }
    >
      {spots.length > 0 ? (
        <SpotBrowser spots={spots} query={query} />
      ) : (
        <ScrollBody>
          <Loaded query={query} shape="cards">
            {() => <NoSpots searched={false} />}
          </Loaded>
        </ScrollBody>
      )}
    </TabScreen>
  );
});

const styles = StyleSheet.create({ controls: { marginBottom: CARD_GAP } });
