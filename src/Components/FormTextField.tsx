import type { ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField.tsx";

type Props<Values extends FieldValues, Name extends FieldPathByValue<Values, string>> = Omit<
  TextFieldProps,
  "value" | "onChangeText" | "onBlur" | "ref"
> & {
  control: Control<Values>;
  name: Name;
  rules?: UseControllerProps<Values, Name>["rules"];
};

/** A `TextField` bound to a string field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Name extends FieldPathByValue<Values, string>>({
  control,
  name,
  rules,
  error,
  ...fieldProps
}: Props<Values, Name>): ReactNode {
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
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
