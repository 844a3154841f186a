import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { ReactNode } from "react";
import { View } from "react-native";

import { formatBattery } from "../../lib/format/quantities";
import { RADIUS } from "../../lib/theme/metrics";
import { joinStyles, themedStyles, usePalette } from "../../lib/theme/themed-styles";
import { MODE_LOOKS, STATE_LOOKS } from "../../lib/vehicles/vehicle-labels";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

export interface PinProps extends Pick<LiveVehicle, "state" | "mode" | "batteryPct"> {
  low: boolean;
  selected: boolean;
  focused: boolean;
  /** The app is offline, so none of this may still be true. */
  greyed: boolean;
}

/** A vehicle out of live mode has square corners, and its mode's icon on its shoulder. */
export function VehiclePin({
  state,
  mode,
  batteryPct,
  low,
  selected,
  focused,
  greyed,
}: PinProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { icon, tone } = STATE_LOOKS[state];
  const withdrawn = mode !== "live";
  return (
    <View style={focused && joinStyles(styles, "halo", { squareHalo: withdrawn })}>
      <View style={joinStyles(styles, "capsule", { withdrawn, selected, focused })}>
        <View
          style={[
            joinStyles(styles, "disc", { largeDisc: focused }),
            { backgroundColor: selected ? palette.onFill : palette.ink[greyed ? "neutral" : tone] },
          ]}
        >
          <Icon
            name={selected ? "checkmark" : icon}
            size={focused ? 14 : 12}
            ink={selected ? "brand" : "onFill"}
          />
        </View>
        <Text
          kind={focused ? "code" : "figureStrong"}
          ink={selected ? "onFill" : greyed ? "secondary" : low ? "danger" : "text"}
          allowFontScaling={false}
          style={!focused && styles.figure}
        >
          {formatBattery(batteryPct)}
        </Text>
        {withdrawn && (
          <View style={styles.shoulder}>
            <Icon name={MODE_LOOKS[mode].icon} size={11} ink="onFill" />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  halo: { padding: 5, borderRadius: RADIUS.round, backgroundColor: `${palette.ink.brand}33` },
  squareHalo: { borderRadius: 13 },
  capsule: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    padding: 2,
    paddingRight: 7,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  withdrawn: { borderRadius: 8, borderColor: palette.text },
  selected: { borderColor: palette.ink.brand, backgroundColor: palette.ink.brand },
  focused: { borderWidth: 2.5, borderColor: palette.ink.brand },
  disc: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.round,
    alignItems: "center",
    justifyContent: "center",
  },
  largeDisc: { width: 26, height: 26 },
  figure: { fontSize: 12 },
  shoulder: {
    position: "absolute",
    top: -10,
    right: -4,
    width: 17,
    height: 15,
    borderRadius: 5,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.text,
  },
}));
