import type { ComponentProps, ReactNode } from "react";
import { Controller, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";

import { TextField } from "./text-field";

type Props<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof TextField>,
  "value" | "onChangeText"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

/** A text field of a react-hook-form form, with its problem beside it. */
export function ControlledField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          problem={fieldState.error?.message}
          {...rest}
        />
      )}
    />
  );
}
