import { useState, type ComponentProps, type ReactNode, type Ref } from "react";
import { TextInput } from "react-native";

import { FONT, TOUCH } from "../../lib/theme/metrics";
import { themedStyles, usePalette } from "../../lib/theme/themed-styles";
import { LARGEST_TEXT_SCALE } from "./text";

export type BareInputProps = ComponentProps<typeof TextInput> & {
  ref?: Ref<TextInput>;
  value: string;
  onChangeText: (text: string) => void;
};

export function BareInput({ value, onChangeText, style, ...rest }: BareInputProps): ReactNode {
  const palette = usePalette();
  // In a sheet the new value arrives a render late, through Paper's portal. Without a copy of its
  // own, a native field would put the old text back meanwhile and lose the caret.
  const [text, setText] = useState({ given: value, shown: value });
  if (text.given !== value) setText({ given: value, shown: value });
  return (
    <TextInput
      value={text.shown}
      onChangeText={(shown) => {
        setText({ given: value, shown });
        onChangeText(shown);
      }}
      // iOS brings a field of several lines above the keyboard only if it does not scroll itself.
      scrollEnabled={!rest.multiline}
      placeholderTextColor={palette.secondary}
      cursorColor={palette.ink.brand}
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[useStyles().input, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  // The frame around the input shows its focus.
  input: {
    minHeight: TOUCH,
    minWidth: 0,
    fontFamily: FONT.regular,
    fontSize: 16,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
