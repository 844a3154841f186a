import { SECOND_MS } from "@kerbhound/domain/durations";
import { vehicleScanned } from "@kerbhound/domain/scanned-code";
import { router } from "expo-router";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLiveFleet } from "../../lib/fleet/use-live-fleet";
import { goBack } from "../../lib/navigation/go-back";
import { useInView } from "../../lib/navigation/in-view";
import { buzzOutcome } from "../../lib/receipts/haptics";
import { select, useSelectionStore } from "../../lib/selection/selection-store";
import { useServices } from "../../lib/services/services";
import { GUTTER, RADIUS, READABLE } from "../../lib/theme/metrics";
import { DARK, type Tone } from "../../lib/theme/palette";
import { vehicleRoute } from "../../lib/vehicles/open-vehicle";
import { SelectionBar } from "../selection/selection-bar";
import { Column } from "../ui/layout";
import { Notice } from "../ui/notice";
import { DetailScreen } from "../ui/screen";
import { Segments } from "../ui/segments";
import { SquareButton } from "../ui/square-button";

const PURPOSES = [
  { value: "open", label: "Open one" },
  { value: "select", label: "Select many" },
] as const;

/** The camera reports a code many times a second. It counts again only after leaving the view. */
const OUT_OF_VIEW_MS = 2 * SECOND_MS;

export function ScanScreen(): ReactNode {
  const { CodeScanner } = useServices();
  const fleet = useLiveFleet();
  const [purpose, setPurpose] = useState<"open" | "select">(() =>
    useSelectionStore.getState().ids.size > 0 ? "select" : "open",
  );
  const [torchOn, setTorchOn] = useState(false);
  const [status, setStatus] = useState<{ tone: Tone; message: string }>({
    tone: "brand",
    message: "Point the camera at the vehicle's QR code.",
  });
  const last = useRef({ text: "", atMs: 0 });

  function handleScan(text: string): void {
    if (!fleet) return setStatus({ tone: "warning", message: "The fleet has not loaded yet." });
    const repeated = text === last.current.text && Date.now() - last.current.atMs < OUT_OF_VIEW_MS;
    last.current = { text, atMs: Date.now() };
    const { ids, sheet, overflow } = useSelectionStore.getState();
    // Behind a sheet, a stray code must not join the vehicles that the user is about to act on.
    if (repeated || sheet || overflow) return;

    const vehicle = vehicleScanned(fleet.vehicles, text);
    if (!vehicle) {
      buzzOutcome(false);
      setStatus({ tone: "danger", message: `Not a vehicle of this fleet: ${text.slice(0, 80)}` });
    } else if (purpose === "open") {
      buzzOutcome(true);
      router.replace(vehicleRoute(vehicle));
    } else if (ids.has(vehicle.id)) {
      setStatus({ tone: "brand", message: `${vehicle.code} is selected already` });
    } else {
      select([vehicle]);
      if (useSelectionStore.getState().ids.has(vehicle.id))
        setStatus({ tone: "success", message: `${vehicle.code} added` });
    }
  }

  return (
    <DetailScreen title="Scan a vehicle" offlineMessage="Scanning still works.">
      <Column grow gap={10} style={styles.body}>
        <View style={styles.viewfinder}>
          {useInView() && <CodeScanner torchOn={torchOn} onScan={handleScan} />}
          <View style={styles.torch}>
            <SquareButton
              name="Torch"
              icon={torchOn ? "flashlight" : "flashlight-outline"}
              on={torchOn}
              onPress={() => setTorchOn(!torchOn)}
            />
          </View>
        </View>
        <Notice {...status} />
        <Segments options={PURPOSES} value={purpose} onChange={setPurpose} />
      </Column>
      <SelectionBar onBack={goBack} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  body: { ...READABLE, padding: GUTTER },
  viewfinder: {
    flex: 1,
    overflow: "hidden",
    borderRadius: RADIUS.sheet,
    backgroundColor: DARK.card,
  },
  torch: { position: "absolute", right: 12, bottom: 12 },
});
