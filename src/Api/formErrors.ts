import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { capitalizeFirst } from "../Model/Text/formatText.ts";
import { describeError } from "./describeError.ts";
import { ApiError } from "./errors.ts";
import type { ProblemCode } from "./types.ts";

/**
 * Shows a failed request beside the fields of `form` that caused it. `fieldsByCode` names the field of a problem that
 * carries none, as in `{ name_taken: "name" }`. Any other failure goes to `formState.errors.root`.
 */
export function setFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
  error: unknown,
  fieldsByCode: Partial<Record<ProblemCode, Path<Values>>> = {},
): void {
  const problem = error instanceof ApiError ? error.problem : undefined;
  const fieldErrors = (problem?.errors ?? [])
    // The path of a list item, such as "kioskPackages.2", starts with the name of its field.
    .map(({ field, message }) => ({ name: field.split(".")[0] as Path<Values>, message }))
    .filter(({ name }) => name in form.getValues());
  for (const { name, message } of fieldErrors) form.setError(name, { message: `${capitalizeFirst(message)}.` });
  if (fieldErrors.length > 0) return;
  form.setError((problem && fieldsByCode[problem.code]) ?? "root", { message: describeError(error) });
}
