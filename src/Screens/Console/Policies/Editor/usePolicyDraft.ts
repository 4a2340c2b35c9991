import { useEffect, useEffectEvent, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { createStore, useStore } from "zustand";
import type { PolicyInput } from "../../../../Api/policies.ts";
import type { Policy } from "../../../../Api/types.ts";
import { listChangedFields, rebaseDraft, toPolicyInput } from "../../../../Model/Policies/policyDraft.ts";
import type { RestoredPolicyDraft } from "../../../../Navigation/types.ts";
import { usePolicyValues } from "./usePolicyValues.ts";

export type PolicyDraft = {
  form: UseFormReturn<PolicyInput>;
  /** The saved version that the draft started from. */
  base: Policy;
  values: PolicyInput;
  changeCount: number;
  /** A newer version than `base` was saved, and the draft has changes. */
  hasConflict: boolean;
  /** Drops the changes and continues from `policy`. */
  resetTo(policy: Policy): void;
  /** Keeps the changes and continues from the latest version. */
  rebaseOnLatest(): void;
};

/** An unchanged draft follows `latest`; a changed one is never overwritten. */
export function usePolicyDraft(latest: Policy, restoredDraft: RestoredPolicyDraft | undefined): PolicyDraft {
  // Like the form's values, `base` is kept outside React state, so that an effect replaces both in one render.
  const [baseStore] = useState(() => createStore<Policy>(() => restoredDraft?.base ?? latest));
  const base = useStore(baseStore);
  const defaultValues = restoredDraft?.values ?? toPolicyInput(latest);
  const form = useForm<PolicyInput>({ defaultValues, mode: "onChange" });
  const values = usePolicyValues(form.control);
  const changeCount = listChangedFields(toPolicyInput(base), values).length;
  const isOutdated = latest.version > base.version;
  // The draft equals the latest version after a save whose response was lost.
  const hasOwnChanges = changeCount > 0 && listChangedFields(toPolicyInput(latest), values).length > 0;

  const replaceDraft = (policy: Policy, input: PolicyInput) => {
    baseStore.setState(policy, true);
    form.reset(input);
  };
  const resetTo = (policy: Policy) => replaceDraft(policy, toPolicyInput(policy));

  const followLatest = useEffectEvent(() => resetTo(latest));
  useEffect(() => {
    if (isOutdated && !hasOwnChanges) followLatest();
  }, [isOutdated, hasOwnChanges]);

  return {
    form,
    base,
    values,
    changeCount,
    hasConflict: isOutdated && hasOwnChanges,
    resetTo,
    rebaseOnLatest: () => replaceDraft(latest, rebaseDraft(toPolicyInput(base), values, toPolicyInput(latest))),
  };
}
