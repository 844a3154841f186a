import { CODE_LENGTH } from "@kerbhound/domain/sign-in";
import { useState, type ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { RADIUS } from "../../lib/theme/metrics";
import { joinStyles, themedStyles } from "../../lib/theme/themed-styles";
import { Row } from "../ui/layout";
import { Text } from "../ui/text";

interface Props {
  code: string;
  onChange: (digits: string) => void;
  onSubmit: () => void;
}

/** One real field lies over the boxes, so that pasting and the system's code autofill work. */
export function CodeBoxes({ code, onChange, onSubmit }: Props): ReactNode {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Row>
      {Array.from({ length: CODE_LENGTH }, (_, place) => (
        <View
          key={place}
          aria-hidden
          style={joinStyles(styles, "box", { next: focused && place === code.length })}
        >
          <Text kind="bigFigure">{code[place]}</Text>
        </View>
      ))}
      <TextInput
        aria-label="Code"
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(0, CODE_LENGTH))}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.unseen]}
      />
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flex: 1,
    minHeight: 54,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.sunken,
  },
  next: { borderWidth: 2, borderColor: palette.ink.brand },
  // iOS sends no touches to a view that is wholly transparent.
  unseen: { opacity: 0.02, color: "transparent", fontSize: 16 },
}));
