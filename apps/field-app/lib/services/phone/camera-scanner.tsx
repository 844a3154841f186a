import { CameraView, useCameraPermissions } from "expo-camera";
import { openSettings } from "expo-linking";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ScanTarget } from "../../../components/scan/scan-target";
import { BlankSlate } from "../../../components/ui/blank-slate";
import { useForeground } from "../../navigation/use-foreground";
import { DARK } from "../../theme/palette";
import { PaletteContext } from "../../theme/themed-styles";
import type { CodeScannerProps } from "../services";

export function CameraScanner({ torchOn, onScan }: CodeScannerProps): ReactNode {
  const [permission, ask, recheck] = useCameraPermissions({ request: true });
  const foreground = useForeground();
  const refused = permission?.granted === false;
  useEffect(() => {
    // The user may be back from allowing it in the system's settings.
    if (refused && foreground) void recheck();
  }, [refused, foreground, recheck]);

  return (
    <View style={styles.centred}>
      {permission?.granted && (
        <>
          <CameraView
            style={StyleSheet.absoluteFill}
            enableTorch={torchOn}
            barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
            onBarcodeScanned={({ data }) => onScan(data)}
          />
          <ScanTarget />
        </>
      )}
      {refused && (
        <PaletteContext value={DARK}>
          <BlankSlate
            icon="camera-outline"
            title="The camera is not allowed"
            message="Allow it to scan codes, or go back and type the code."
            action={{
              label: "Allow the camera",
              onPress: () => void (permission.canAskAgain ? ask() : openSettings()),
            }}
          />
        </PaletteContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { flex: 1, alignItems: "center", justifyContent: "center" },
});
