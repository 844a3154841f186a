import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "../../lib/theme/look";
import type { Tone } from "../../lib/theme/palette";
import { Button, type ButtonProps } from "./button";
import { Emblem } from "./emblem";
import { Column } from "./layout";
import { Text } from "./text";

interface Props {
  icon: IconName;
  title: string;
  /** Why there is nothing, and what to do. */
  message: string;
  tone?: Tone;
  /** For inside a card. */
  compact?: boolean;
  action?: ButtonProps | undefined;
}

export function BlankSlate({
  icon,
  title,
  message,
  tone = "brand",
  compact = false,
  action,
}: Props): ReactNode {
  return (
    <Column
      {...(tone === "danger" && { role: "alert" })}
      gap={6}
      style={[styles.slate, compact && styles.compact]}
    >
      {!compact && <Emblem icon={icon} tone={tone} />}
      <Text kind="section" role="heading" aria-level={2} style={styles.centred}>
        {title}
      </Text>
      <Text ink="secondary" style={[styles.centred, styles.message, action && styles.aboveAction]}>
        {message}
      </Text>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  slate: { alignItems: "center", paddingHorizontal: 16, paddingVertical: 48 },
  compact: { paddingHorizontal: 0, paddingVertical: 4 },
  centred: { textAlign: "center" },
  message: { maxWidth: 320 },
  aboveAction: { marginBottom: 12 },
});
