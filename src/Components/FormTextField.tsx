import type { ReactNode } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField.tsx";

type Props<Values extends FieldValues, Name extends FieldPathByValue<Values, string>> = Omit<
  TextFieldProps,
  "value" | "onChangeText" | "onBlur" | "ref"
> & {
  control: Control<Values>;
  name: Name;
  /** Returns the message for invalid `text`, or null. */
  validate?: (text: string) => string | null;
};

/** A `TextField` bound to a string field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Name extends FieldPathByValue<Values, string>>({
  control,
  name,
  validate,
  error,
  ...fieldProps
}: Props<Values, Name>): ReactNode {
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: (text) => validate?.(text) ?? true } });
  return (
    <TextField
      {...fieldProps}
      ref={registerInput}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}
