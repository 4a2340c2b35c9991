import { useState, type ReactNode } from "react";
import { useMembership } from "../../../Api/account.ts";
import { describeError } from "../../../Api/describeError.ts";
import { useUpdateOrganization } from "../../../Api/organization.ts";
import { useOfflineReason } from "../../../Api/Connection/useApi.ts";
import { ListRow } from "../../../Components/ListRow.tsx";
import { PromptSheet } from "../../../Components/PromptSheet.tsx";
import { useToast } from "../../../Components/useToast.ts";
import { validateOrganizationName } from "../../../Model/organizationName.ts";

export function RenameOrganizationRow(): ReactNode {
  const { role } = useMembership();
  const offlineReason = useOfflineReason();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <ListRow
        icon="pencil-outline"
        title="Rename"
        description="The name that your devices show"
        disabledReason={role === "owner" ? offlineReason : "Only the owner can change the name"}
        chevron
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && <RenameSheet onClose={() => setIsRenaming(false)} />}
    </>
  );
}

function RenameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const toast = useToast();
  const { organization } = useMembership();
  const updateOrganization = useUpdateOrganization();
  const finishRename = () => {
    onClose();
    toast.showSuccess("Organization renamed");
  };
  return (
    <PromptSheet
      visible
      onClose={onClose}
      title="Rename organization"
      label="Organization name"
      initialValue={organization.name}
      helper="Devices show the new name after their next check-in."
      submitLabel="Rename"
      validate={validateOrganizationName}
      onSubmit={(name) => updateOrganization.mutate({ name }, { onSuccess: finishRename })}
      pending={updateOrganization.isPending}
      error={updateOrganization.error && describeError(updateOrganization.error)}
      inputProps={{ autoCapitalize: "words", autoComplete: "organization" }}
    />
  );
}
