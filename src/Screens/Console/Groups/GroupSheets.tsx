import type { ReactNode } from "react";
import { constraints } from "../../../Api/constraints.ts";
import { describeError } from "../../../Api/describeError.ts";
import { useCreateGroup, useDeleteGroup, useRenameGroup, type GroupSummary } from "../../../Api/groups.ts";
import type { Schemas } from "../../../Api/types.ts";
import { ConfirmSheet } from "../../../Components/ConfirmSheet.tsx";
import { PromptSheet } from "../../../Components/PromptSheet.tsx";
import { useToast } from "../../../Components/useToast.ts";
import { formatCount } from "../../../Model/Text/formatText.ts";
import { validateName } from "../../../Model/Text/validateName.ts";

function validateGroupName(name: string): string | null {
  return validateName(name, constraints.GroupInput.name);
}

type NewGroupProps = {
  /** Called after `onClose`. */
  onCreated: (group: Schemas["Group"]) => void;
  onClose: () => void;
};

export function NewGroupSheet({ onCreated, onClose }: NewGroupProps): ReactNode {
  const createGroup = useCreateGroup();
  const finishCreation = (group: Schemas["Group"]) => {
    onClose();
    onCreated(group);
  };
  return (
    <PromptSheet
      visible
      onClose={onClose}
      title="New group"
      label="Group name"
      submitLabel="Create"
      validate={validateGroupName}
      onSubmit={(name) => createGroup.mutate({ name }, { onSuccess: finishCreation })}
      pending={createGroup.isPending}
      error={createGroup.error && describeError(createGroup.error)}
    />
  );
}

type GroupProps = { group: GroupSummary; onClose: () => void };

export function RenameGroupSheet({ group, onClose }: GroupProps): ReactNode {
  const toast = useToast();
  const renameGroup = useRenameGroup(group.id);
  const finishRename = () => {
    onClose();
    toast.showSuccess("Group renamed");
  };
  return (
    <PromptSheet
      visible
      onClose={onClose}
      title="Rename group"
      label="Group name"
      initialValue={group.name}
      submitLabel="Rename"
      validate={validateGroupName}
      onSubmit={(name) => renameGroup.mutate({ name }, { onSuccess: finishRename })}
      pending={renameGroup.isPending}
      error={renameGroup.error && describeError(renameGroup.error)}
    />
  );
}

export function DeleteGroupSheet({ group, onClose }: GroupProps): ReactNode {
  const toast = useToast();
  const deleteGroup = useDeleteGroup(group.id);
  const finishDeletion = () => {
    onClose();
    toast.showSuccess(`${group.name} deleted`);
  };
  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      icon="trash-can-outline"
      title={`Delete ${group.name}?`}
      message={
        group.deviceCount === 0
          ? "No device is in this group."
          : `${formatCount(group.deviceCount, "device")} will have no group. Enrollment and policies are not affected.`
      }
      confirmLabel="Delete group"
      onConfirm={() => deleteGroup.mutate(undefined, { onSuccess: finishDeletion })}
      destructive
      pending={deleteGroup.isPending}
      error={deleteGroup.error && describeError(deleteGroup.error)}
    />
  );
}
