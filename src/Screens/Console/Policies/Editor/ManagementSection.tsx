import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { constraints } from "../../../../Api/constraints.ts";
import { describeError } from "../../../../Api/describeError.ts";
import { useDeletePolicy, useDuplicatePolicy, type PolicyDetail } from "../../../../Api/policies.ts";
import type { Policy, Schemas } from "../../../../Api/types.ts";
import { useOfflineReason } from "../../../../Api/Connection/useApi.ts";
import { Card } from "../../../../Components/Card.tsx";
import { ConfirmSheet } from "../../../../Components/ConfirmSheet.tsx";
import { ListRow } from "../../../../Components/ListRow.tsx";
import { PromptSheet } from "../../../../Components/PromptSheet.tsx";
import { SectionTitle } from "../../../../Components/Section.tsx";
import { useToast } from "../../../../Components/useToast.ts";
import { formatCount } from "../../../../Model/Text/formatText.ts";
import { validateName } from "../../../../Model/Text/validateName.ts";
import type { ConsoleNavigation } from "../../../../Navigation/types.ts";
import { NameField } from "./NameField.tsx";

const DELETION_BLOCKERS: Record<NonNullable<Schemas["PolicyDeletionBlocker"]>, (policy: PolicyDetail) => string> = {
  assigned_devices: ({ rollout }) =>
    `In use on ${formatCount(rollout.deviceCount, "device")}. Assign another policy first.`,
  open_tokens: () => "An open enrollment token uses it. Revoke the token first.",
  alternate_of_geofence: () => "A geofence switches to it. Change that geofence first.",
  last_policy: () => "An organization needs at least one policy.",
};

type Props = { policy: PolicyDetail; onDeleted: () => void };

/** The name of a saved policy, and the actions on the policy as a whole. */
export function ManagementSection({ policy, onDeleted }: Props): ReactNode {
  const offlineReason = useOfflineReason();
  const [sheet, setSheet] = useState<"duplicate" | "delete" | null>(null);
  const closeSheet = () => setSheet(null);
  const blockerReason = policy.deletionBlocker && DELETION_BLOCKERS[policy.deletionBlocker](policy);
  return (
    <>
      <View>
        <SectionTitle title="This policy" />
        <NameField />
      </View>
      <Card divided>
        <ListRow
          icon="content-copy"
          title="Duplicate"
          disabledReason={offlineReason}
          onPress={() => setSheet("duplicate")}
        />
        <ListRow
          icon="trash-can-outline"
          title="Delete"
          destructive
          disabledReason={offlineReason ?? blockerReason}
          onPress={() => setSheet("delete")}
        />
      </Card>
      {sheet === "duplicate" && <DuplicateSheet policy={policy} onClose={closeSheet} />}
      {sheet === "delete" && (
        <DeleteSheet policy={policy} blockerReason={blockerReason} onDeleted={onDeleted} onClose={closeSheet} />
      )}
    </>
  );
}

const COPY_SUFFIX = " copy";

/** Drops the last words of a `name` that leaves no room for the suffix. */
function suggestCopyName(name: string): string {
  const words = name.split(" ");
  while (words.join(" ").length + COPY_SUFFIX.length > constraints.PolicyInput.name.maxLength) words.pop();
  return (words.join(" ") + COPY_SUFFIX).trim();
}

function DuplicateSheet({ policy, onClose }: { policy: Policy; onClose: () => void }): ReactNode {
  const navigation = useNavigation<ConsoleNavigation>();
  const toast = useToast();
  const duplicatePolicy = useDuplicatePolicy(policy.id);
  const openCopy = (copy: Policy) => {
    onClose();
    toast.showSuccess(`${copy.name} created`);
    navigation.push("PolicyEditor", { policyId: copy.id });
  };
  return (
    <PromptSheet
      visible
      onClose={onClose}
      title="Duplicate policy"
      label="Name of the copy"
      initialValue={suggestCopyName(policy.name)}
      helper={`It gets the settings of version ${policy.version} and no devices.`}
      submitLabel="Create copy"
      validate={(name) => validateName(name, constraints.PolicyInput.name)}
      onSubmit={(name) => duplicatePolicy.mutate({ name }, { onSuccess: openCopy })}
      pending={duplicatePolicy.isPending}
      error={duplicatePolicy.error && describeError(duplicatePolicy.error)}
    />
  );
}

type DeleteSheetProps = Props & { blockerReason: string | null; onClose: () => void };

function DeleteSheet({ policy, blockerReason, onDeleted, onClose }: DeleteSheetProps): ReactNode {
  const toast = useToast();
  const deletePolicy = useDeletePolicy(policy.id);
  const finishDeletion = () => {
    onClose();
    toast.showSuccess(`${policy.name} deleted`);
    onDeleted();
  };
  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      icon="trash-can-outline"
      title={`Delete ${policy.name}?`}
      message="Its settings and version history are removed. This can’t be undone."
      confirmLabel="Delete policy"
      onConfirm={() => deletePolicy.mutate(undefined, { onSuccess: finishDeletion })}
      confirmDisabled={blockerReason !== null}
      destructive
      pending={deletePolicy.isPending}
      error={blockerReason ?? (deletePolicy.error && describeError(deletePolicy.error))}
    />
  );
}
