import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "../../lib/theme/look";
import { RADIUS } from "../../lib/theme/metrics";
import { joinStyles, themedStyles } from "../../lib/theme/themed-styles";
import { FactRow } from "./fact-row";
import { Touchable } from "./touchable";

interface Props {
  icon: IconName;
  label: string;
  note?: string;
  on: boolean;
  disabled?: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, since the platform's own is too small for a glove. */
export function OnOffRow({ on, disabled, onChange, ...words }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={on} disabled={disabled} onPress={() => onChange(!on)}>
      <FactRow {...words}>
        <View style={joinStyles(styles, "track", { trackOn: on })}>
          <View style={joinStyles(styles, "knob", { knobOn: on })} />
        </View>
      </FactRow>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { width: 48, padding: 4, borderRadius: RADIUS.round, backgroundColor: palette.hairline },
  trackOn: { alignItems: "flex-end", backgroundColor: palette.ink.brand },
  knob: { width: 20, height: 20, borderRadius: RADIUS.round, backgroundColor: palette.secondary },
  knobOn: { backgroundColor: palette.onFill },
}));
