import { useState, type ReactNode } from "react";
import { constraints } from "../../../Api/constraints.ts";
import { describeError } from "../../../Api/describeError.ts";
import { useCreateGroup, type GroupSummary } from "../../../Api/groups.ts";
import { useIsOffline } from "../../../Api/useApi.ts";
import { ListRow } from "../../../Components/ListRow.tsx";
import { OptionSheet } from "../../../Components/OptionSheet.tsx";
import { PromptSheet } from "../../../Components/PromptSheet.tsx";
import { formatCount } from "../../../Model/formatText.ts";

const NAME_LIMITS = constraints.GroupInput.name;

type Props = { groups: GroupSummary[]; group: GroupSummary | undefined; onSelect: (groupId: string | null) => void };

function validateName(name: string): string | null {
  if (name === "") return "Enter a name.";
  return name.length > NAME_LIMITS.maxLength ? `Use at most ${NAME_LIMITS.maxLength} characters.` : null;
}

export function GroupPickerRow({ groups, group, onSelect }: Props): ReactNode {
  const isOffline = useIsOffline();
  const createGroup = useCreateGroup();
  const [sheet, setSheet] = useState<"options" | "newGroup" | null>(null);
  const closeSheet = () => setSheet(null);
  const startNewGroup = () => {
    createGroup.reset();
    setSheet("newGroup");
  };
  const selectNewGroup = ({ id }: { id: string }) => {
    onSelect(id);
    closeSheet();
  };
  const options = groups.map(({ id, name, deviceCount }) => ({
    value: id,
    label: name,
    description: formatCount(deviceCount, "device"),
  }));
  return (
    <>
      <ListRow
        icon="folder-account-outline"
        title={group?.name ?? "No group"}
        description="Group"
        chevron
        onPress={() => setSheet("options")}
      />
      <OptionSheet<string | null>
        visible={sheet === "options"}
        onClose={closeSheet}
        title="Group"
        options={[{ value: null, label: "No group" }, ...options]}
        value={group?.id ?? null}
        onSelect={onSelect}
      >
        <ListRow
          icon="plus"
          iconColor="primary"
          title="New group"
          disabledReason={isOffline ? "Offline" : null}
          onPress={startNewGroup}
        />
      </OptionSheet>
      <PromptSheet
        visible={sheet === "newGroup"}
        onClose={closeSheet}
        title="New group"
        label="Group name"
        submitLabel="Create"
        validate={validateName}
        onSubmit={(name) => createGroup.mutate({ name }, { onSuccess: selectNewGroup })}
        pending={createGroup.isPending}
        error={createGroup.error && describeError(createGroup.error)}
      />
    </>
  );
}
