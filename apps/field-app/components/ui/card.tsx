import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { RADIUS } from "../../lib/theme/metrics";
import type { Tone } from "../../lib/theme/palette";
import { joinStyles, themedStyles, usePalette } from "../../lib/theme/themed-styles";
import { Column } from "./layout";
import { Text } from "./text";

/** An `edge` marks it out among its neighbours. */
export function Card({ edge, style, ...rest }: ViewProps & { edge?: Tone | false }): ReactNode {
  const { ink } = usePalette();
  const look = joinStyles(useStyles(), "card", "padded", { edged: !!edge });
  return <View style={[look, edge && { borderLeftColor: ink[edge] }, style]} {...rest} />;
}

/** A card of rows with a hairline between them. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={joinStyles(styles, "card", "clipped")}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.hairline} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

/** One row's slice of a `RowCard`, for lists that mount only the rows in view. */
export function CardSlice({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={joinStyles(useStyles(), "slice", "clipped", { first, last })}>{children}</View>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={8} style={useStyles().section}>
      <Text kind="caption" ink="secondary" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: RADIUS.card,
  },
  padded: { padding: 14, gap: 8 },
  edged: { borderLeftWidth: 3, paddingLeft: 12 },
  clipped: { overflow: "hidden" },
  hairline: { height: 1, backgroundColor: palette.hairline },
  slice: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.hairline,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  section: { marginTop: 6 },
}));
