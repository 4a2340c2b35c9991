import { useState, type ReactNode } from "react";
import { useGroups, type GroupSummary } from "../../../Api/groups.ts";
import { useIsOffline, useOfflineReason } from "../../../Api/Connection/useApi.ts";
import { Card } from "../../../Components/Card.tsx";
import { EmptyState } from "../../../Components/EmptyState.tsx";
import { Fab } from "../../../Components/Fab.tsx";
import { IconButton } from "../../../Components/IconButton.tsx";
import { IconTile } from "../../../Components/IconTile.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { MenuSheet, type MenuItem } from "../../../Components/Menu.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import { useToast } from "../../../Components/useToast.ts";
import { OFFLINE_REASON } from "../../../Model/Commands/commandBlockers.ts";
import { formatCount } from "../../../Model/Text/formatText.ts";
import type { ConsoleScreenProps } from "../../../Navigation/types.ts";
import { QueryErrorState, StaleDataNotice } from "../QueryStates.tsx";
import { DeleteGroupSheet, NewGroupSheet, RenameGroupSheet } from "./GroupSheets.tsx";

type OpenSheet = { type: "create" } | { type: "rename" | "delete"; group: GroupSummary };

export function GroupsScreen({ navigation }: ConsoleScreenProps<"Groups">): ReactNode {
  const toast = useToast();
  const isOffline = useIsOffline();
  const query = useGroups();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const groups = query.data ?? [];
  const createAction = {
    icon: "plus",
    label: isOffline ? OFFLINE_REASON : "New group",
    onPress: () => setSheet({ type: "create" }),
    disabled: isOffline,
  } as const;
  const subtitle = groups.length > 0 ? formatCount(groups.length, "group") : undefined;

  return (
    <Screen
      scroll
      onRefresh={query.refetch}
      header={<ScreenHeader title="Groups" subtitle={subtitle} onBack={navigation.goBack} />}
      fab={groups.length > 0 && <Fab {...createAction} />}
    >
      {query.isPending && <SkeletonRows label="Loading groups" />}
      {query.isLoadingError && <QueryErrorState query={query} />}
      {query.data && <StaleDataNotice query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon="folder-account-outline"
          title="No groups yet"
          message="Sort devices by site or team, then filter the list and act on a whole group."
          action={createAction}
        />
      )}
      {groups.length > 0 && (
        <Card divided>
          {groups.map((group) => (
            <GroupRow key={group.id} group={group} onOpenSheet={setSheet} />
          ))}
        </Card>
      )}
      {sheet?.type === "create" && (
        <NewGroupSheet onCreated={({ name }) => toast.showSuccess(`${name} created`)} onClose={closeSheet} />
      )}
      {sheet?.type === "rename" && <RenameGroupSheet group={sheet.group} onClose={closeSheet} />}
      {sheet?.type === "delete" && <DeleteGroupSheet group={sheet.group} onClose={closeSheet} />}
    </Screen>
  );
}

function GroupRow({ group, onOpenSheet }: { group: GroupSummary; onOpenSheet: (sheet: OpenSheet) => void }): ReactNode {
  const disabledReason = useOfflineReason();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = () => setIsMenuOpen(true);
  const description = formatCount(group.deviceCount, "device");
  const items: MenuItem[] = [
    { label: "Rename", icon: "pencil-outline", disabledReason, onPress: () => onOpenSheet({ type: "rename", group }) },
    {
      label: "Delete",
      icon: "trash-can-outline",
      destructive: true,
      disabledReason,
      onPress: () => onOpenSheet({ type: "delete", group }),
    },
  ];
  return (
    <>
      <ListRow
        leading={<IconTile icon="folder-account-outline" />}
        title={group.name}
        titleLineCount={4}
        description={description}
        onPress={openMenu}
        action={<IconButton icon="dots-vertical" label={`Actions for ${group.name}`} onPress={openMenu} />}
      />
      <MenuSheet
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={group.name}
        subtitle={description}
        items={items}
      />
    </>
  );
}
