import type { PolicyDetail } from "../../../../Api/policies.ts";

/** A section edits its fields through `useController<PolicyInput>`, within the editor's `FormProvider`. */
export type SectionProps = {
  /** The saved policy; undefined while a new one is being written. */
  policy: PolicyDetail | undefined;
};
