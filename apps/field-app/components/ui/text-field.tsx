import { useState, type ReactNode } from "react";

import { RADIUS } from "../../lib/theme/metrics";
import { joinStyles, themedStyles } from "../../lib/theme/themed-styles";
import { BareInput, type BareInputProps } from "./bare-input";
import { Column } from "./layout";
import { Text } from "./text";

interface LabelledProps {
  label: string;
  /** Takes the hint's place. */
  problem?: string | undefined;
  hint?: string | undefined;
}

/** Any control of a form, under its label and over its problem. */
export function Labelled({
  label,
  problem,
  hint,
  children,
}: LabelledProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={8}>
      <Text kind="caption" ink="secondary">
        {label}
      </Text>
      {children}
      {problem ? (
        <Text kind="labelStrong" ink="danger" role="alert">
          {problem}
        </Text>
      ) : (
        !!hint && (
          <Text kind="label" ink="secondary">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

export function TextField({
  label,
  problem,
  hint,
  onBlur,
  ...input
}: LabelledProps & BareInputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <Labelled label={label} problem={problem} hint={hint}>
      <BareInput
        aria-label={label}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={joinStyles(useStyles(), "field", {
          tall: input.multiline,
          focused,
          faulty: !!problem,
        })}
        {...input}
      />
    </Labelled>
  );
}

const useStyles = themedStyles((palette) => ({
  field: {
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.sunken,
  },
  tall: { minHeight: 96, paddingVertical: 12, textAlignVertical: "top" },
  focused: {
    borderColor: palette.ink.brand,
    outlineWidth: 1,
    outlineOffset: -2,
    outlineColor: palette.ink.brand,
  },
  faulty: { borderColor: palette.ink.danger, outlineColor: palette.ink.danger },
}));
