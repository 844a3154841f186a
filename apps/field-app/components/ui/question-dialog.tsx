import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { RADIUS } from "../../lib/theme/metrics";
import { themedStyles } from "../../lib/theme/themed-styles";
import { Button, type ButtonProps } from "./button";
import { Emblem } from "./emblem";
import { Column } from "./layout";
import { Overlay } from "./overlay";
import { Text } from "./text";

interface Props {
  title: string;
  message: string;
  /** The button that goes ahead. Its kind makes the dialog a danger one. */
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

export function QuestionDialog({
  title,
  message,
  confirm,
  cancelLabel = "Cancel",
  onCancel,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const danger = confirm.kind === "danger";
  return (
    <Overlay onClose={onCancel} maxWidth={400} margin={24}>
      <ScrollView alwaysBounceVertical={false} style={styles.card}>
        <Column role="alertdialog" aria-modal aria-label={title} gap={8} style={styles.body}>
          <Emblem
            icon={danger ? "warning-outline" : "help-outline"}
            tone={danger ? "danger" : "brand"}
          />
          <Text kind="section" role="heading">
            {title}
          </Text>
          <Text ink="secondary" style={styles.message}>
            {message}
          </Text>
          {children}
          <Button kind="primary" large {...confirm} />
          <Button label={cancelLabel} large onPress={onCancel} />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { flexGrow: 0, borderRadius: RADIUS.sheet, backgroundColor: palette.card },
  body: { padding: 20 },
  message: { marginBottom: 8 },
}));
