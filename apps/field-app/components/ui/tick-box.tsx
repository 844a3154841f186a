import type { ReactNode } from "react";
import { View } from "react-native";

import { RADIUS } from "../../lib/theme/metrics";
import { joinStyles, themedStyles } from "../../lib/theme/themed-styles";
import { Icon } from "./icon";

/** Only the picture: the row around it takes the press and carries the role. */
export function TickBox({
  ticked,
  round = false,
}: {
  ticked: boolean;
  round?: boolean;
}): ReactNode {
  return (
    <View style={joinStyles(useStyles(), "box", { ticked, round })}>
      {ticked && <Icon name="checkmark" size={17} ink="onFill" />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    width: 24,
    height: 24,
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: palette.secondary,
    alignItems: "center",
    justifyContent: "center",
  },
  ticked: { backgroundColor: palette.ink.brand, borderColor: palette.ink.brand },
  round: { borderRadius: RADIUS.round },
}));
