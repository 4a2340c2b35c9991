import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import type { PolicyDetail, PolicyVersion } from "../../../../Api/policies.ts";
import { IconButton } from "../../../../Components/IconButton.tsx";
import { Notice } from "../../../../Components/Notice.tsx";
import { Screen } from "../../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../../Components/ScreenHeader.tsx";
import { useDiscardGuard } from "../../../../Components/useDiscardGuard.tsx";
import { useToast } from "../../../../Components/useToast.ts";
import { formatCount } from "../../../../Model/Text/formatText.ts";
import { toPolicyInput } from "../../../../Model/Policies/policyDraft.ts";
import { describeAffectedDevices } from "../../../../Model/Policies/policyRollout.ts";
import type { ConsoleNavigation, RestoredPolicyDraft } from "../../../../Navigation/types.ts";
import { useDraftBackup } from "../../interruptedDrafts.ts";
import { DeletedPolicyScreen } from "../DeletedPolicyScreen.tsx";
import { RolloutCard } from "../Rollout/RolloutCard.tsx";
import { EditorFooter } from "./EditorFooter.tsx";
import { ManagementSection } from "./ManagementSection.tsx";
import { PolicySections } from "./PolicySections.tsx";
import { ReviewSheet } from "./ReviewSheet.tsx";
import { usePolicyDraft } from "./usePolicyDraft.ts";

type Props = {
  /** The latest version that the console knows. */
  policy: PolicyDetail;
  isDeleted: boolean;
  /** The draft to start with, after an expired sign-in. */
  restoredDraft: RestoredPolicyDraft | undefined;
  /** A version chosen in the history, whose settings replace the draft. */
  versionToLoad: PolicyVersion | undefined;
  staleDataNotice: ReactNode;
  onRefresh: () => Promise<unknown>;
};

export function PolicyEditor(props: Props): ReactNode {
  const { policy, isDeleted, restoredDraft, versionToLoad, staleDataNotice, onRefresh } = props;
  const navigation = useNavigation<ConsoleNavigation>();
  const isFocused = useIsFocused();
  const toast = useToast();
  const draft = usePolicyDraft(policy, restoredDraft);
  const hasDraft = draft.changeCount > 0;
  const { discardSheet, allowLeaving } = useDiscardGuard(hasDraft);
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const policyId = policy.id;
  useDraftBackup(hasDraft, {
    name: "PolicyEditor",
    params: { policyId, restoredDraft: { base: { ...policy, ...draft.base }, values: draft.values } },
  });

  const loadVersion = useEffectEvent(({ version, settings }: PolicyVersion) => {
    draft.resetTo(policy);
    draft.form.reset(toPolicyInput(settings));
    navigation.setParams({ versionToLoad: undefined });
    toast.showSuccess(`Version ${version} loaded as a draft`);
  });
  useEffect(() => {
    if (versionToLoad) loadVersion(versionToLoad);
  }, [versionToLoad]);

  const continueAsNewPolicy = useEffectEvent(() => {
    allowLeaving();
    navigation.replace("NewPolicy", { values: draft.values, isFromDeletedPolicy: true });
  });
  useEffect(() => {
    // `replace` acts on the top screen of the stack.
    if (isDeleted && hasDraft && isFocused) continueAsNewPolicy();
  }, [isDeleted, hasDraft, isFocused]);

  const leaveEditor = () => {
    allowLeaving();
    navigation.goBack();
  };
  const openHistory = () => navigation.navigate("PolicyHistory", { policyId, hasDraft });

  if (isDeleted && !hasDraft) return <DeletedPolicyScreen />;
  return (
    <FormProvider {...draft.form}>
      <Screen
        scroll
        onRefresh={onRefresh}
        header={
          <ScreenHeader
            title={draft.base.name}
            subtitle={`Version ${draft.base.version}`}
            onBack={navigation.goBack}
            actions={<IconButton icon="history" label="Version history" onPress={openHistory} />}
          />
        }
        footer={
          <EditorFooter
            title={hasDraft ? formatCount(draft.changeCount, "change") : "No changes"}
            description={hasDraft ? describeAffectedDevices(policy.rollout) : `Version ${draft.base.version} is saved`}
            submitLabel="Review and save"
            onSubmit={() => void draft.form.handleSubmit(() => setIsReviewOpen(true))()}
            disabled={!hasDraft}
          />
        }
      >
        {staleDataNotice}
        {draft.hasConflict && !isReviewOpen && (
          <Notice
            tone="warning"
            title={`Version ${policy.version} was saved meanwhile`}
            message="Your draft is kept."
            action={{ label: "Compare", onPress: () => setIsReviewOpen(true) }}
          />
        )}
        <RolloutCard rollout={policy.rollout} onPress={() => navigation.navigate("PolicyRollout", { policyId })} />
        <PolicySections policy={policy} />
        <ManagementSection policy={policy} onDeleted={leaveEditor} />
        {isReviewOpen && <ReviewSheet policy={policy} draft={draft} onClose={() => setIsReviewOpen(false)} />}
        {discardSheet}
      </Screen>
    </FormProvider>
  );
}
