import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import type { Schemas } from "../../../Api/types.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { CardSegment } from "../../../Components/Card.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { useRefreshControl } from "../../../Components/useRefreshControl.tsx";
import type { FileEntry } from "../../../Model/fileListing.ts";
import type { FileOperation, FileRow } from "../../../Model/fileOperation.ts";
import { formatByteSize, formatCount, joinDetails } from "../../../Model/formatText.ts";
import { spacing } from "../../../Model/theme.ts";
import { ChangeRow, EntryRow } from "./EntryRow.tsx";

/** The first screenful needs no scrolling, even on a small phone. */
const VISIBLE_ROW_COUNT = 6;

type Props = {
  rows: FileRow[];
  listing: Schemas["DirectoryListing"] | null;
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
  const { rows, listing, initialName, selectedNames, placeholder, onOpen, onOpenMenu, onToggle, onRetry } = props;
  const now = useNow();
  const refreshControl = useRefreshControl(props.onRefresh);
  const summary = listing && (
    <AppText variant="secondary" centered style={styles.summary}>
      {joinDetails(
        listing.totalCount > 0 && formatCount(listing.totalCount, "item"),
        `${formatByteSize(listing.freeBytes)} free of ${formatByteSize(listing.totalBytes)}`,
      )}
    </AppText>
  );

  if (rows.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.placeholder]}
      >
        {placeholder}
        {summary}
      </ScrollView>
    );
  }
  const initialIndex = rows.findIndex(({ entry }) => entry.name === initialName);
  return (
    <FlashList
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
      ListFooterComponent={summary}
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
