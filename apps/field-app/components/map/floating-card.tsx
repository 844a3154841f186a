import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { FLOATING, GUTTER, READABLE } from "../../lib/theme/metrics";
import { Card } from "../ui/card";

export function FloatingCard({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <Card role="region" aria-label={name} style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...READABLE, ...FLOATING, maxWidth: READABLE.maxWidth - 2 * GUTTER },
});
