import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useGroups } from "../../../Api/groups.ts";
import type { Schemas } from "../../../Api/types.ts";
import { useOfflineReason } from "../../../Api/Connection/useApi.ts";
import { Divider } from "../../../Components/Card.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { OptionSheet } from "../../../Components/OptionSheet.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import { formatCount } from "../../../Model/Text/formatText.ts";
import type { ConsoleNavigation } from "../../../Navigation/types.ts";
import { QueryErrorState } from "../QueryStates.tsx";
import { NewGroupSheet } from "./GroupSheets.tsx";

type Props = {
  /** Null is "No group"; undefined marks no option. */
  groupId?: string | null;
  onSelect: (group: Schemas["Group"] | null) => void;
  onClose: () => void;
};

export function GroupPickerSheet({ groupId, onSelect, onClose }: Props): ReactNode {
  const navigation = useNavigation<ConsoleNavigation>();
  const offlineReason = useOfflineReason();
  const query = useGroups();
  const [isCreating, setIsCreating] = useState(false);
  if (isCreating) return <NewGroupSheet onCreated={onSelect} onClose={onClose} />;

  const groups = query.data ?? [];
  const options = groups.map(({ id, name, deviceCount }) => ({
    value: id,
    label: name,
    description: formatCount(deviceCount, "device"),
  }));
  const openGroups = () => {
    onClose();
    navigation.navigate("Groups");
  };
  return (
    <OptionSheet<string | null>
      visible
      onClose={onClose}
      title="Group"
      options={[{ value: null, label: "No group" }, ...options]}
      value={groupId}
      onSelect={(selectedId) => onSelect(groups.find(({ id }) => id === selectedId) ?? null)}
    >
      {query.isPending && <SkeletonRows rowCount={2} label="Loading groups" />}
      {query.isLoadingError && <QueryErrorState query={query} compact />}
      <Divider />
      <ListRow
        icon="plus"
        iconColor="primary"
        title="New group"
        disabledReason={offlineReason}
        onPress={() => setIsCreating(true)}
      />
      <ListRow icon="folder-cog-outline" iconColor="primary" title="Manage groups" onPress={openGroups} />
    </OptionSheet>
  );
}
