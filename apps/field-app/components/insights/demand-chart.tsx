import { tz } from "@date-fns/tz";
import type { DemandGap } from "@kerbhound/domain/insight";
import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useMe } from "../../lib/session/use-me";
import { joinStyles, themedStyles } from "../../lib/theme/themed-styles";
import { Column, Row } from "../ui/layout";
import { Text } from "../ui/text";

const TALLEST_BAR = 44;
const SHORTEST_BAR = 3;
const HOURS_A_LABEL = 3;

/** Rides expected hour by hour, with the figures of the hours that fall short. */
export function DemandChart({ hours }: Pick<DemandGap, "hours">): ReactNode {
  const styles = useStyles();
  const inZone = { in: tz(useMe().fleet.timezone) };
  const peak = Math.max(1, ...hours.map(({ rides }) => rides));
  const windowStart = hours.findIndex(({ inWindow }) => inWindow);
  const spoken = hours
    .filter(({ inWindow }) => inWindow)
    .map(({ at, rides }) => `${Math.round(rides)} from ${format(at, "HH:mm", inZone)}`);
  return (
    <Row
      accessible
      role="img"
      aria-label={`Rides expected: ${spoken.join(", ")}`}
      gap={4}
      style={styles.chart}
    >
      {hours.map(({ at, rides, inWindow }, index) => (
        <Column key={at} grow gap={3} style={styles.hour}>
          {inWindow && (
            <Text kind="figureStrong" ink="brand" allowFontScaling={false} style={styles.figure}>
              {Math.round(rides)}
            </Text>
          )}
          <View
            style={[
              joinStyles(styles, "bar", { inWindow }),
              { height: Math.max(SHORTEST_BAR, (rides / peak) * TALLEST_BAR) },
            ]}
          />
          <Text kind="figure" ink="secondary" allowFontScaling={false} style={styles.figure}>
            {(index - windowStart) % HOURS_A_LABEL === 0 && format(at, "HH", inZone)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  chart: { alignItems: "flex-end" },
  hour: { alignItems: "center" },
  bar: { alignSelf: "stretch", borderRadius: 4, backgroundColor: palette.line },
  inWindow: { backgroundColor: palette.ink.brand },
  figure: { height: 14, fontSize: 11, lineHeight: 14 },
}));
