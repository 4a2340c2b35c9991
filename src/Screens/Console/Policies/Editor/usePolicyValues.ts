import { useWatch, type Control } from "react-hook-form";
import type { PolicyInput } from "../../../../Api/policies.ts";

/** Every current value of the form. `control` defaults to that of the `FormProvider`. */
export function usePolicyValues(control?: Control<PolicyInput>): PolicyInput {
  // The library types every value as optional; this form's default values are complete.
  return useWatch({ control }) as PolicyInput;
}
