import { useForm, useWatch, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";

/** Returns a form and its current values. It starts with `restoredValues`, which are dirty relative to `savedValues`. */
export function useDraftForm<Values extends FieldValues>(
  savedValues: DefaultValues<Values> & Values,
  restoredValues: Values | undefined,
): { form: UseFormReturn<Values>; values: Values } {
  const form = useForm<Values>({
    defaultValues: savedValues,
    values: restoredValues,
    resetOptions: { keepDefaultValues: true },
  });
  // `useWatch` types every field as optional, although `savedValues` sets them all.
  const values = useWatch({ control: form.control }) as Values;
  return { form, values };
}
