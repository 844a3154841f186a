import type { LiveFleet, LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { VehicleSort } from "@kerbhound/domain/vehicle-order";
import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useFilterStore } from "../../lib/filters/filter-store";
import { useSteadyOrder } from "../../lib/filters/use-steady-order";
import { findVehicle } from "../../lib/fleet/find-vehicle";
import { useReach } from "../../lib/lists/use-reach";
import { useVisit } from "../../lib/lists/use-visit";
import { useMyPosition } from "../../lib/location/my-position";
import { SelectAllButton } from "../selection/select-all-button";
import { SelectableRow } from "../selection/selectable-row";
import { CardSlice } from "../ui/card";
import { ChangesButton } from "../ui/changes-button";
import { Column, Row } from "../ui/layout";
import { LongList } from "../ui/long-list";
import { Toolbar } from "../ui/screen";
import { SortButton } from "./sort-button";

interface Props {
  fleet: LiveFleet;
  matches: readonly LiveVehicle[];
  /** Changes when the user asks for something else, which starts the list from its top. */
  question: string;
  /** Search hits keep their own order, best first. */
  ranked: boolean;
  header: ReactElement;
  empty: ReactElement | null;
}

export function VehicleRows({ fleet, matches, question, ranked, header, empty }: Props): ReactNode {
  const list = useRef<FlashListRef<LiveVehicle>>(null);
  const from = useMyPosition();
  const { by, descending } = useFilterStore((state) => state.order);
  const sort: VehicleSort =
    by !== "distance"
      ? { by, descending }
      : from
        ? { by, descending, from }
        : { by: "battery", descending: false };
  const asked = [question, sort.by, sort.descending].join();

  const [visit, refresh] = useVisit();
  const { rows, changedCount } = useSteadyOrder(
    matches,
    ranked ? null : sort,
    [asked, visit].join(),
  );

  const { reached, reachFurther } = useReach(rows, asked);
  const data = reached.map((row) => findVehicle(fleet, row.id) ?? row);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [asked]);

  const renderItem = useCallback(
    ({ item, index }: { item: LiveVehicle; index: number }) => (
      <CardSlice first={index === 0} last={index === rows.length - 1}>
        <SelectableRow vehicle={item} />
      </CardSlice>
    ),
    [rows.length],
  );

  return (
    <Column grow>
      {rows.length > 0 && (
        <Toolbar>
          <Row spread wrap gap={0} style={styles.links}>
            <SelectAllButton vehicles={matches} kind="link" />
            {!ranked && (
              <SortButton by={sort.by} descending={sort.descending} located={from !== null} />
            )}
          </Row>
        </Toolbar>
      )}
      <LongList
        ref={list}
        data={data}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        onEndReachedThreshold={3}
        onEndReached={reachFurther}
        refreshing={false}
        onRefresh={refresh}
      />
      <ChangesButton count={changedCount} onPress={refresh} />
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { marginHorizontal: -8, marginTop: -4 },
});
