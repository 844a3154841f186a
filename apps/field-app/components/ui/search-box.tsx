import { useState, type ReactNode } from "react";

import { FLOATING, RADIUS } from "../../lib/theme/metrics";
import { joinStyles, themedStyles } from "../../lib/theme/themed-styles";
import { BareInput, type BareInputProps } from "./bare-input";
import { Icon } from "./icon";
import { Row } from "./layout";
import { SquareButton } from "./square-button";

export type SearchBoxProps = Omit<BareInputProps, "onFocus"> & {
  floating?: boolean;
  onFocus?: () => void;
};

/** Its children are controls at its end. */
export function SearchBox({ floating, children, onFocus, ...input }: SearchBoxProps): ReactNode {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Row gap={0} style={joinStyles(styles, "box", { floating, focused })}>
      <Icon name="search-outline" ink="secondary" />
      <BareInput
        role="searchbox"
        aria-label={input.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...input}
      />
      {input.value !== "" && (
        <SquareButton
          name="Clear search"
          icon="close-outline"
          kind="bare"
          onPress={() => input.onChangeText("")}
        />
      )}
      {children}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    paddingLeft: 14,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  floating: FLOATING,
  focused: { borderColor: palette.ink.brand },
  input: { flex: 1, paddingLeft: 10 },
}));
