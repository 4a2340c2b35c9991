import type { ReactNode } from "react";
import { describeError } from "../../../../Api/describeError.ts";
import { hasProblemCode } from "../../../../Api/errors.ts";
import { setFormErrors } from "../../../../Api/formErrors.ts";
import { useUpdatePolicy, type PolicyDetail } from "../../../../Api/policies.ts";
import type { Policy } from "../../../../Api/types.ts";
import { useIsOffline } from "../../../../Api/Connection/useApi.ts";
import { Button } from "../../../../Components/Button.tsx";
import { ButtonRow } from "../../../../Components/ButtonRow.tsx";
import { Notice } from "../../../../Components/Notice.tsx";
import { Sheet } from "../../../../Components/Sheet.tsx";
import { useToast } from "../../../../Components/useToast.ts";
import { OFFLINE_REASON } from "../../../../Model/Commands/commandBlockers.ts";
import { joinDetails } from "../../../../Model/Text/formatText.ts";
import { toPolicyInput } from "../../../../Model/Policies/policyDraft.ts";
import { listEnforcementWarnings } from "../../../../Model/Policies/policyRequirements.ts";
import { describeAffectedDevices } from "../../../../Model/Policies/policyRollout.ts";
import { ChangeList } from "../ChangeList.tsx";
import { ConflictSheet } from "./ConflictSheet.tsx";
import type { PolicyDraft } from "./usePolicyDraft.ts";

type Props = { policy: PolicyDetail; draft: PolicyDraft; onClose: () => void };

/** Shows what a save changes, after any conflict has been resolved. */
export function ReviewSheet({ policy, draft, onClose }: Props): ReactNode {
  const toast = useToast();
  const isOffline = useIsOffline();
  const updatePolicy = useUpdatePolicy(policy.id);
  const { base, values } = draft;
  const { isPending, error } = updatePolicy;

  const finishSave = (saved: Policy) => {
    draft.resetTo(saved);
    onClose();
    toast.showSuccess(`Version ${saved.version} saved`);
  };
  const showFieldErrors = (saveError: Error) => {
    if (!hasProblemCode(saveError, "invalid_request") && !hasProblemCode(saveError, "name_taken")) return;
    setFormErrors(draft.form, saveError, { name_taken: "name" });
    onClose();
  };
  const sendDraft = () =>
    updatePolicy.mutate({ ...values, version: base.version }, { onSuccess: finishSave, onError: showFieldErrors });
  // Two valid sets of changes can combine into an invalid one; the editor then shows the field.
  const saveDraft = () => void draft.form.handleSubmit(sendDraft, onClose)();
  const keepDraft = () => {
    updatePolicy.reset();
    draft.rebaseOnLatest();
  };
  const discardDraft = () => {
    draft.resetTo(policy);
    onClose();
  };

  // The event of this console's own save can arrive before the response.
  if (draft.hasConflict && !isPending) {
    return (
      <ConflictSheet latest={policy} draft={draft} onKeep={keepDraft} onDiscard={discardDraft} onClose={onClose} />
    );
  }
  const isSaved = draft.changeCount === 0;
  const footer = (
    <>
      {error && !isSaved && <Notice tone="error" message={describeError(error)} />}
      <ButtonRow>
        <Button variant="tonal" label="Keep editing" onPress={onClose} disabled={isPending} />
        <Button
          label={isOffline ? OFFLINE_REASON : "Save"}
          onPress={saveDraft}
          pending={isPending}
          disabled={isSaved || isOffline}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet
      visible
      onClose={() => !isPending && onClose()}
      title="Review changes"
      footer={footer}
      subtitle={joinDetails(
        `Version ${isSaved ? base.version : base.version + 1}`,
        describeAffectedDevices(policy.rollout),
      )}
    >
      {isSaved ? (
        <Notice tone="success" message={`Your changes are in version ${base.version}.`} />
      ) : (
        <ChangeList before={toPolicyInput(base)} after={values} />
      )}
      {listEnforcementWarnings(values, policy.missingCapabilityCounts).map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
    </Sheet>
  );
}
