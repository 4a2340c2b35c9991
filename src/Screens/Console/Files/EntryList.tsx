import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "../../../Components/AppText.tsx";
import { CardSegment } from "../../../Components/Card.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { useRefreshControl } from "../../../Components/useRefreshControl.tsx";
import type { FileEntry } from "../../../Model/Files/fileListing.ts";
import type { FileOperation, FileRow } from "../../../Model/Files/fileOperation.ts";
import { formatByteSize, formatCount, joinDetails } from "../../../Model/Text/formatText.ts";
import { spacing } from "../../../Model/theme.ts";
import { ChangeRow, EntryRow } from "./EntryRow.tsx";

/** The first screenful needs no scrolling, even on a small phone. */
const VISIBLE_ROW_COUNT = 6;

type Props = {
  rows: FileRow[];
  /** Undefined until the directory is listed. */
  freeBytes: number | undefined;
  /** The row to start at: the directory that the user came up from. */
  initialName: string | null;
  /** Null outside the selection mode. */
  selectedNames: ReadonlySet<string> | null;
  placeholder: ReactElement;
  onRefresh: () => Promise<unknown>;
  onOpen: (entry: FileEntry) => void;
  onOpenMenu: (entry: FileEntry) => void;
  onToggle: (entry: FileEntry) => void;
  onRetry: (operation: FileOperation) => void;
};

export function EntryList(props: Props): ReactNode {
  const { rows, freeBytes, initialName, selectedNames, placeholder, onOpen, onOpenMenu, onToggle, onRetry } = props;
  const now = useNow();
  const refreshControl = useRefreshControl(props.onRefresh);
  const list = useRef<FlashListRef<FileRow>>(null);

  const newDirectoryIndex = rows.findLastIndex(({ operation }) => operation?.request.type === "mkdir");
  const newDirectoryId = rows[newDirectoryIndex]?.operation?.id;
  const showNewDirectory = useEffectEvent(() =>
    list.current?.scrollToIndex({ index: newDirectoryIndex, viewPosition: 0.5, animated: true }),
  );
  useEffect(() => {
    if (newDirectoryId !== undefined) void showNewDirectory();
  }, [newDirectoryId]);

  if (rows.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.placeholder]}
      >
        {placeholder}
      </ScrollView>
    );
  }
  const initialIndex = rows.findIndex(({ entry }) => entry.name === initialName);
  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={({ entry }) => entry.name}
      getItemType={({ operation }) => (operation ? "change" : "entry")}
      renderItem={({ item: { entry, operation }, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          {operation ? (
            <ChangeRow entry={entry} operation={operation} onRetry={onRetry} />
          ) : (
            <EntryRow
              entry={entry}
              now={now}
              isSelected={selectedNames?.has(entry.name)}
              onOpen={onOpen}
              onOpenMenu={onOpenMenu}
              onToggle={onToggle}
            />
          )}
        </CardSegment>
      )}
      ListFooterComponent={
        <AppText variant="secondary" centered style={styles.summary}>
          {joinDetails(
            formatCount(rows.length, "item"),
            freeBytes !== undefined && `${formatByteSize(freeBytes)} free`,
          )}
        </AppText>
      }
      initialScrollIndex={initialIndex >= VISIBLE_ROW_COUNT ? initialIndex - 2 : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  placeholder: { flexGrow: 1 },
  summary: { paddingVertical: spacing.md },
});
