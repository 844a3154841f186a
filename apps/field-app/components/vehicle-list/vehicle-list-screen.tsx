import type { LiveFleet } from "@kerbhound/domain/live-fleet";
import { router } from "expo-router";
import { memo, useDeferredValue, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useFilters, useFilterStore } from "../../lib/filters/filter-store";
import { useListedFleet } from "../../lib/filters/use-listed-fleet";
import { useFleetQuery } from "../../lib/fleet/use-live-fleet";
import { useStaleness } from "../../lib/fleet/use-staleness";
import { useVehicleSearch } from "../../lib/fleet/use-vehicle-search";
import { countOf, formatCount } from "../../lib/format/quantities";
import { FilterChips } from "../filters/filter-chips";
import { HiddenHits } from "../filters/hidden-hits";
import { MissingCodes } from "../search/missing-codes";
import { VehicleSearchBox } from "../search/vehicle-search-box";
import { SelectionBar } from "../selection/selection-bar";
import { NotLoaded, RefreshFailure, type Loadable } from "../ui/loaded";
import { ScrollBody, TabScreen, Toolbar } from "../ui/screen";
import { SquareButton } from "../ui/square-button";
import { noSuchCode, NoVehicles } from "../vehicles/no-vehicles";
import { VehicleRows } from "./vehicle-rows";

const historyButton = (
  <SquareButton name="Job history" icon="time-outline" onPress={() => router.navigate("/jobs")} />
);

function VehicleList({ fleet, query }: { fleet: LiveFleet; query: Loadable<unknown> }): ReactNode {
  const [text, setText] = useState("");
  const result = useVehicleSearch(fleet, text);
  const searched = useDeferredValue(text);
  const question = JSON.stringify([
    searched,
    useFilters(),
    useFilterStore((state) => state.inMapView),
  ]);
  const [liftedFor, setLiftedFor] = useState<string>();
  const chipsLifted = liftedFor === question;
  const { matches, total, ...counts } = useListedFleet(fleet, result?.hits, chipsLifted);
  const hiddenCount = result ? total - matches.length : 0;
  const count =
    matches.length === total
      ? countOf(total, "vehicle")
      : `${formatCount(matches.length)} of ${formatCount(total)} match`;

  return (
    <TabScreen title="Vehicles" subtitle={useStaleness(fleet) ?? count} actions={historyButton}>
      <Toolbar>
        <RefreshFailure query={query} />
        <VehicleSearchBox value={text} onChangeText={setText} />
      </Toolbar>
      <Toolbar edgeToEdge>
        <FilterChips matchCount={matches.length} {...counts} />
      </Toolbar>
      <VehicleRows
        fleet={fleet}
        matches={matches}
        question={question + chipsLifted}
        ranked={result !== null}
        header={
          <View style={(hiddenCount > 0 || !!result?.missing.length) && styles.notices}>
            <MissingCodes codes={result?.missing ?? []} />
            <HiddenHits count={hiddenCount} onShow={() => setLiftedFor(question)} />
          </View>
        }
        empty={result?.hits.length === 0 ? noSuchCode : <NoVehicles fleet={fleet} />}
      />
      <SelectionBar />
    </TabScreen>
  );
}

export const VehicleListScreen = memo(function VehicleListScreen(): ReactNode {
  const query = useFleetQuery();
  if (query.data) return <VehicleList fleet={query.data} query={query} />;
  return (
    <TabScreen title="Vehicles" actions={historyButton}>
      <ScrollBody>
        <NotLoaded query={query} shape="rows" />
      </ScrollBody>
    </TabScreen>
  );
});

const styles = StyleSheet.create({ notices: { gap: 8, paddingTop: 4, paddingBottom: 10 } });
