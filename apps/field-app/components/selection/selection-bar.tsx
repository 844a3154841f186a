import { searchHitTest } from "@kerbhound/domain/vehicle-filters";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useOffline } from "../../lib/backend/connection-store";
import { useFilters } from "../../lib/filters/filter-store";
import { findVehicles } from "../../lib/fleet/find-vehicle";
import { useFleetQuery } from "../../lib/fleet/use-live-fleet";
import { useBackButton } from "../../lib/navigation/use-back-button";
import {
  clearSelectionWithUndo,
  showSelectionSheet,
  useSelectedIds,
} from "../../lib/selection/selection-store";
import { Button } from "../ui/button";
import { BottomBar } from "../ui/screen";
import { SquareButton } from "../ui/square-button";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

/** `onBack` is what Android's back button closes before it clears the selection. */
export const SelectionBar = memo(function SelectionBar({
  onBack,
}: {
  onBack?: (() => void) | undefined;
}): ReactNode {
  const ids = useSelectedIds();
  const filters = useFilters();
  const offline = useOffline();
  const { data: hidden } = useFleetQuery({
    select: (fleet) =>
      ids.size - findVehicles(fleet, ids).filter(searchHitTest(fleet, filters)).length,
  });
  useBackButton(onBack ?? (ids.size > 0 ? clearSelectionWithUndo : null));
  if (ids.size === 0) return null;

  return (
    <BottomBar>
      <SquareButton name="Clear selection" icon="close" onPress={clearSelectionWithUndo} />
      <Touchable onPress={() => showSelectionSheet("review")} style={styles.summary}>
        <Text kind="section">{`${ids.size} selected`}</Text>
        <Text kind="label" ink="secondary" numberOfLines={1}>
          {offline
            ? "Offline: no actions"
            : hidden
              ? `${hidden} hidden by filters`
              : "Tap to review"}
        </Text>
      </Touchable>
      <Button
        label="Actions"
        kind="primary"
        icon="flash"
        disabled={offline}
        onPress={() => showSelectionSheet("actions")}
      />
    </BottomBar>
  );
});

const styles = StyleSheet.create({ summary: { flex: 1, paddingLeft: 4 } });
