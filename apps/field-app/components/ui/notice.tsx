import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { isRefusal } from "../../lib/backend/call-failure";
import type { IconName } from "../../lib/theme/look";
import { RADIUS } from "../../lib/theme/metrics";
import type { Tone } from "../../lib/theme/palette";
import { usePalette } from "../../lib/theme/themed-styles";
import { Icon } from "./icon";
import { Column, Row } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface Props {
  tone: Tone;
  message: string;
  /** A lighter line under the message. */
  note?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void } | undefined;
}

export function Notice({
  tone,
  message,
  note,
  icon = tone === "danger" ? "alert-circle" : "information-circle",
  action,
}: Props): ReactNode {
  return (
    <Row
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.notice, { backgroundColor: usePalette().wash[tone] }]}
    >
      <Icon name={icon} size={18} ink={tone} />
      <Column style={styles.message}>
        <Text kind="labelStrong" ink={tone}>
          {message}
        </Text>
        {!!note && (
          <Text kind="label" ink={tone}>
            {note}
          </Text>
        )}
      </Column>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text kind="labelStrong" ink={tone} style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** A failed call, in line. It offers Retry unless the server has said no. */
export function FailureNotice({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry?: () => unknown;
}): ReactNode {
  if (!error) return null;
  const action =
    onRetry && !isRefusal(error) ? { label: "Retry", onPress: () => void onRetry() } : undefined;
  return <Notice tone="danger" message={error.message} action={action} />;
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.field, paddingHorizontal: 12 },
  message: { flex: 1, paddingVertical: 11 },
  action: { alignItems: "center" },
  link: { textDecorationLine: "underline" },
});
