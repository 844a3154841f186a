import { ScanTarget } from "@kerbhound/field-app/components/scan/scan-target";
import { Button } from "@kerbhound/field-app/components/ui/button";
import { Column } from "@kerbhound/field-app/components/ui/layout";
import { TextField } from "@kerbhound/field-app/components/ui/text-field";
import { useLiveFleet } from "@kerbhound/field-app/lib/fleet/use-live-fleet";
import type { CodeScannerProps } from "@kerbhound/field-app/lib/services/services";
import { DARK } from "@kerbhound/field-app/lib/theme/palette";
import { PaletteContext } from "@kerbhound/field-app/lib/theme/themed-styles";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

/** In place of the camera: it "sees" typed text, or the sticker of one vehicle after another. */
export function ScriptedScanner({ torchOn, onScan }: CodeScannerProps): ReactNode {
  const vehicles = useLiveFleet()?.vehicles ?? [];
  const scanned = useRef(0);
  const [text, setText] = useState("");

  function scanNext(): void {
    const code = vehicles[scanned.current++ % vehicles.length]?.code ?? "";
    onScan(`https://ride.example.com/v/${encodeURIComponent(code)}`);
  }

  function scanTyped(): void {
    onScan(text);
    setText("");
  }

  return (
    <PaletteContext value={DARK}>
      <Column grow gap={12} style={[styles.scene, torchOn && styles.lit]}>
        <Column grow style={styles.target}>
          <ScanTarget />
        </Column>
        <TextField
          label="What the camera sees"
          placeholder="A code or a link, then Enter"
          value={text}
          onChangeText={setText}
          onSubmitEditing={scanTyped}
          // The blur comes on a timer, and would take the next code's Enter.
          blurOnSubmit={false}
        />
        <Column style={styles.besideTorch}>
          <Button label="Scan the next vehicle" icon="qr-code-outline" onPress={scanNext} />
        </Column>
      </Column>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  scene: { padding: 12 },
  lit: { backgroundColor: DARK.hairline },
  target: { alignItems: "center", justifyContent: "center" },
  besideTorch: { marginRight: 56 },
});
