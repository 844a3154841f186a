import { zodResolver } from "@hookform/resolvers/zod";
import { SPOT_CAPACITY, SPOT_RADIUS_M, type Spot } from "@kerbhound/domain/spot";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { changedFields } from "../../lib/backend/changed-fields";
import { useOffline } from "../../lib/backend/connection-store";
import { dotted } from "../../lib/format/quantities";
import { goBack } from "../../lib/navigation/go-back";
import { showReceipt } from "../../lib/receipts/receipt-store";
import { spotFormSchema, typedRadiusSchema, type SpotForm } from "../../lib/spots/spot-form";
import { useSaveSpot, useSpots } from "../../lib/spots/use-spots";
import { Button } from "../ui/button";
import { RowCard } from "../ui/card";
import { ControlledField } from "../ui/controlled-field";
import { Column, Row } from "../ui/layout";
import { LeaveGuard } from "../ui/leave-guard";
import { FailureNotice } from "../ui/notice";
import { DetailScreen, ScrollBody } from "../ui/screen";
import { OnOffRow } from "../ui/on-off-row";
import { CentreMap } from "./centre-map";
import { MapPane } from "./map-pane";

interface Props {
  /** Left out for a new spot. */
  spot?: Spot;
  /** Fields that the user has not touched follow these. */
  values: SpotForm;
}

/** The last radius that made sense, so that the circle holds still while one is being typed. */
function useDrawnRadius(typed: string): number {
  const [drawn, setDrawn] = useState(SPOT_RADIUS_M.min);
  const radiusM = typedRadiusSchema.safeParse(typed).data ?? drawn;
  if (radiusM !== drawn) setDrawn(radiusM);
  return radiusM;
}

/** As inactive ones, which are drawn grey. */
function useOtherSpots(id: string | undefined): Spot[] {
  const list = useSpots().data;
  return useMemo(
    () =>
      list?.items.flatMap((other) => (other.id === id ? [] : { ...other, active: false })) ?? [],
    [list, id],
  );
}

export function SpotEditor({ spot, values }: Props): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(spotFormSchema),
    mode: "onTouched",
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const centre = useController({ control, name: "centre" });
  const { field: active } = useController({ control, name: "active" });
  const radiusM = useDrawnRadius(useWatch({ control, name: "radiusM" }));
  const neighbours = useOtherSpots(spot?.id);
  const saving = useSaveSpot(spot?.id);
  const save = (): void =>
    void handleSubmit((fields) => saving.mutate(spot ? changedFields(spot, fields) : fields))();

  // In an effect, so that the guard has stood down before the screen closes.
  const saved = saving.data;
  useEffect(() => {
    if (!saved) return;
    showReceipt({ message: `${saved.name} saved` });
    goBack();
  }, [saved]);

  return (
    <DetailScreen
      title={spot ? "Edit spot" : "New spot"}
      offlineMessage="Saving needs a connection."
      footer={
        <Column grow gap={8}>
          <FailureNotice error={saving.error} onRetry={save} />
          <Button
            label={spot ? "Save changes" : "Create spot"}
            kind="primary"
            large
            disabled={useOffline()}
            busy={saving.isPending}
            onPress={save}
          />
        </Column>
      }
    >
      <LeaveGuard unsaved={formState.isDirty && !saved} />
      <MapPane>
        {(size) => (
          <CentreMap
            centre={centre.field.value}
            radiusM={radiusM}
            problem={centre.fieldState.error?.message}
            neighbours={neighbours}
            size={size}
            onPlace={centre.field.onChange}
          />
        )}
      </MapPane>
      <View style={styles.fields}>
        <ScrollBody>
          <ControlledField
            control={control}
            name="name"
            label="Name"
            placeholder="The corner or landmark"
            autoCapitalize="words"
          />
          <Row gap={12} style={styles.pair}>
            <Column grow>
              <ControlledField
                control={control}
                name="radiusM"
                label="Radius in metres"
                hint={`${SPOT_RADIUS_M.min} to ${SPOT_RADIUS_M.max}`}
                inputMode="numeric"
                selectTextOnFocus
              />
            </Column>
            <Column grow>
              <ControlledField
                control={control}
                name="capacity"
                label="Capacity"
                hint={dotted(
                  `${SPOT_CAPACITY.min} to ${SPOT_CAPACITY.max}`,
                  spot && `${spot.inUseCount} in use`,
                )}
                inputMode="numeric"
                selectTextOnFocus
              />
            </Column>
          </Row>
          <RowCard>
            <OnOffRow
              icon="golf-outline"
              label="Active"
              note={active.value ? "Takes reservations" : "No new reservations"}
              on={active.value}
              onChange={active.onChange}
            />
          </RowCard>
        </ScrollBody>
      </View>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  // The map gives up its room to the keyboard first, and then the fields scroll.
  fields: { flexShrink: 1 },
  pair: { alignItems: "flex-start", marginTop: 4 },
});
