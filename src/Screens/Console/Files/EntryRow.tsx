import type { ReactNode } from "react";
import { IconButton } from "../../../Components/IconButton.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { describeEntry, getEntryIcon, type FileEntry } from "../../../Model/Files/fileListing.ts";
import { isInProgress, type FileOperation } from "../../../Model/Files/fileOperation.ts";
import { describeOperation } from "../../../Model/Files/fileOperationText.ts";
import { OperationControls } from "./OperationControls.tsx";

type EntryRowProps = {
  entry: FileEntry;
  now: number;
  /** Undefined outside the selection mode. */
  isSelected: boolean | undefined;
  onOpen: (entry: FileEntry) => void;
  onOpenMenu: (entry: FileEntry) => void;
  onToggle: (entry: FileEntry) => void;
};

export function EntryRow({ entry, now, isSelected, onOpen, onOpenMenu, onToggle }: EntryRowProps): ReactNode {
  const isSelecting = isSelected !== undefined;
  const description = describeEntry(entry, now);
  return (
    <ListRow
      {...getEntryIcon(entry)}
      title={entry.name}
      description={description}
      accessibilityLabel={`${entry.name}, ${entry.kind === "directory" ? "folder" : "file"}, ${description}`}
      role={isSelecting ? "checkbox" : "button"}
      checked={isSelected}
      selected={isSelected}
      onPress={() => (isSelecting ? onToggle(entry) : onOpen(entry))}
      onLongPress={() => onToggle(entry)}
      action={
        !isSelecting && (
          <IconButton icon="dots-vertical" label={`Actions for ${entry.name}`} onPress={() => onOpenMenu(entry)} />
        )
      }
    />
  );
}

type ChangeRowProps = { entry: FileEntry; operation: FileOperation; onRetry: (operation: FileOperation) => void };

/** Takes the place of an entry's row while it is being created, renamed or deleted, and after that failed. */
export function ChangeRow({ entry, operation, onRetry }: ChangeRowProps): ReactNode {
  const isWaiting = operation.phase === "waiting";
  const isPending = isInProgress(operation) && !isWaiting;
  const entryIcon = operation.request.type === "mkdir" ? "folder-plus-outline" : getEntryIcon(entry).icon;
  const statusIcon = isWaiting ? "clock-outline" : "alert-circle-outline";
  const statusColor = isWaiting ? "warning" : "error";
  return (
    <ListRow
      icon={isPending ? entryIcon : statusIcon}
      iconColor={isPending ? "outline" : statusColor}
      title={entry.name}
      description={describeOperation(operation)}
      descriptionColor={isPending ? undefined : statusColor}
      pending={isPending}
      action={!isPending && <OperationControls key={operation.id} operation={operation} onRetry={onRetry} />}
    />
  );
}
