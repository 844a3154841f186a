import type { ReactNode } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";

import { CARD_GAP, RADIUS } from "../../lib/theme/metrics";
import { usePalette } from "../../lib/theme/themed-styles";
import { Card, RowCard } from "./card";
import { Column, Row } from "./layout";

function Bone({
  width = "100%",
  height = 12,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactNode {
  const borderRadius = height > 30 ? RADIUS.button : RADIUS.tag;
  return <View style={{ width, height, borderRadius, backgroundColor: usePalette().hairline }} />;
}

function times(count: number, draw: (place: number) => ReactNode): ReactNode[] {
  return Array.from({ length: count }, (_, place) => draw(place));
}

function Lines({ place }: { place: number }): ReactNode {
  return (
    <>
      <Bone width={`${32 + (place % 3) * 9}%`} />
      <Bone width={`${72 - (place % 2) * 14}%`} />
    </>
  );
}

function Rows({ count }: { count: number }): ReactNode {
  return (
    <RowCard>
      {times(count, (place) => (
        <Row key={place} gap={12} style={styles.row}>
          <Bone width={28} height={28} />
          <Column grow gap={8}>
            <Lines place={place} />
          </Column>
        </Row>
      ))}
    </RowCard>
  );
}

const SHAPES = {
  rows: <Rows count={7} />,
  cards: times(3, (place) => (
    <Card key={place}>
      <Row spread>
        <Bone width={96} height={20} />
        <Bone width={40} />
      </Row>
      <Lines place={place} />
      <Bone height={40} />
    </Card>
  )),
  detail: (
    <>
      <Bone height={140} />
      <Row spread>
        {times(3, (place) => (
          <Bone key={place} width="31.5%" height={66} />
        ))}
      </Row>
      <Rows count={4} />
    </>
  ),
  form: (
    <Column gap={20}>
      {times(4, (place) => (
        <Column key={place} gap={8}>
          <Bone width={64 + 24 * (place % 2)} />
          <Bone height={place === 0 ? 140 : 50} />
        </Column>
      ))}
    </Column>
  ),
  /** Within a screen whose other parts have loaded. */
  part: <Rows count={2} />,
};
export type Shape = keyof typeof SHAPES;

export function Skeleton({ shape }: { shape: Shape }): ReactNode {
  return (
    <Column role="progressbar" aria-label="Loading" gap={CARD_GAP}>
      {SHAPES[shape]}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { padding: 14 } });
