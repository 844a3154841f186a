import { Card } from "@kerbhound/field-app/components/ui/card";
import { Column, Row } from "@kerbhound/field-app/components/ui/layout";
import { SquareButton } from "@kerbhound/field-app/components/ui/square-button";
import { Text } from "@kerbhound/field-app/components/ui/text";
import { Touchable } from "@kerbhound/field-app/components/ui/touchable";
import { READABLE } from "@kerbhound/field-app/lib/theme/metrics";
import { DARK, LIGHT } from "@kerbhound/field-app/lib/theme/palette";
import { PaletteContext } from "@kerbhound/field-app/lib/theme/themed-styles";
import type { ReactNode } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

interface Props {
  icon: ReactNode;
  title: string;
  body: string;
  onPress: () => void;
  onDismiss: () => void;
}

/** Drawn over the app, as a phone draws a notification. */
export function SystemNotification({ icon, title, body, onPress, onDismiss }: Props): ReactNode {
  return (
    <PaletteContext value={useColorScheme() === "dark" ? DARK : LIGHT}>
      <View role="complementary" aria-label="Notification" style={styles.place}>
        <Card style={styles.banner}>
          <Touchable onPress={onPress} style={styles.message}>
            <Row gap={12}>
              {icon}
              <Column grow>
                <Text kind="labelStrong">{title}</Text>
                <Text kind="label" ink="secondary" numberOfLines={2}>
                  {body}
                </Text>
              </Column>
            </Row>
          </Touchable>
          <SquareButton
            name="Dismiss notification"
            icon="close-outline"
            kind="bare"
            onPress={onDismiss}
          />
        </Card>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    top: (initialWindowMetrics?.insets.top ?? 0) + 6,
    left: 8,
    right: 8,
    pointerEvents: "box-none",
  },
  banner: {
    ...READABLE,
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    padding: 0,
    borderRadius: 18,
    boxShadow: "0 6px 24px rgba(15, 23, 42, 0.25)",
  },
  message: { flex: 1, paddingLeft: 14, paddingVertical: 7 },
});
