import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../../../Api/devices.ts";
import { useDirectory } from "../../../Api/Files/directories.ts";
import { useFileOperations, useOpenFileCommands } from "../../../Api/Files/fileOperations.ts";
import { WAITING_DELAY_MS } from "../../../Api/Files/operationSteps.ts";
import { useIsOffline } from "../../../Api/Connection/useApi.ts";
import { Screen } from "../../../Components/Screen.tsx";
import { SearchBar } from "../../../Components/SearchBar.tsx";
import { useBackHandler } from "../../../Components/useBackHandler.ts";
import { useDebouncedValue } from "../../../Components/useDebouncedValue.ts";
import { findUnavailableReason, OFFLINE_REASON } from "../../../Model/Commands/commandBlockers.ts";
import { filterEntries, sortEntries, type FileEntry, type SortOrder } from "../../../Model/Files/fileListing.ts";
import {
  createFileRows,
  isTransfer,
  getRequestTarget,
  type FileOperation,
  type FileRow,
} from "../../../Model/Files/fileOperation.ts";
import { joinPath, ROOT_PATH } from "../../../Model/Files/storagePath.ts";
import { spacing } from "../../../Model/theme.ts";
import type { ConsoleScreenProps } from "../../../Navigation/types.ts";
import { ActionSheets, type OpenSheet } from "./ActionSheets.tsx";
import { Breadcrumb } from "./Breadcrumb.tsx";
import { ConflictSheet } from "./ConflictSheet.tsx";
import { DirectoryNotice } from "./DirectoryNotice.tsx";
import { DirectoryPlaceholder } from "./DirectoryPlaceholder.tsx";
import { EntryList } from "./EntryList.tsx";
import { FilesFooter } from "./FilesFooter.tsx";
import { DirectoryHeader, SelectionHeader } from "./FilesHeader.tsx";
import { DEFAULT_SORT_ORDER } from "./SortButton.tsx";
import { TransferTray } from "./TransferTray.tsx";
import { useBrowserState } from "./useBrowserState.ts";
import { useFileActions } from "./useFileActions.ts";

const NO_ENTRIES: FileEntry[] = [];

export function FilesScreen({ route, navigation }: ConsoleScreenProps<"Files">): ReactNode {
  const { deviceId } = route.params;
  const isOffline = useIsOffline();
  const device = useDevice(deviceId).data;
  const browser = useBrowserState();
  const { path, filterText, selectedNames } = browser;
  const [sortOrder, setSortOrder] = useState(DEFAULT_SORT_ORDER);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const directory = useDirectory(deviceId, path, isOffline);
  useOpenFileCommands(deviceId);
  const changes = useFileOperations(
    (operation) =>
      operation.deviceId === deviceId &&
      !isTransfer(operation) &&
      getRequestTarget(operation.request).directoryPath === path,
  );
  const listing = directory.data?.listing ?? null;
  const entries = listing?.entries ?? NO_ENTRIES;
  const rows = useRows(entries, sortOrder, filterText ?? "", changes);
  const actions = useFileActions(deviceId, path, entries);
  const selectableEntries = rows.filter(({ operation }) => !operation).map(({ entry }) => entry);
  const selection = selectableEntries.filter(({ name }) => selectedNames.has(name));

  const refreshingPath = directory.data?.isRefreshing ? path : null;
  const isOverdue = useDebouncedValue(refreshingPath, WAITING_DELAY_MS) === path || device?.status === "offline";
  const deviceName = device?.name ?? "the device";
  const stateProps = { directory, deviceName, isWaiting: refreshingPath !== null && isOverdue };
  const disabledReason = isOffline ? OFFLINE_REASON : findUnavailableReason(device ?? {}, "upload", "Files");
  const isInaccessible = listing === null && Boolean(directory.data?.failure);
  const [conflict] = actions.conflicts;

  const goBack = () => {
    if (selection.length > 0) browser.selectEntries([]);
    else if (filterText !== null) browser.setFilterText(null);
    else if (path !== ROOT_PATH) browser.goUp();
    else navigation.goBack();
  };
  useBackHandler(true, goBack);
  const openMenu = (entry: FileEntry) => setSheet({ type: "menu", entry });
  const openEntry = (entry: FileEntry) =>
    entry.kind === "directory" ? browser.openDirectory(joinPath(path, entry.name)) : openMenu(entry);

  const header =
    selection.length > 0 ? (
      <SelectionHeader
        selectedCount={selection.length}
        totalCount={selectableEntries.length}
        onSelectAll={() => browser.selectEntries(selectableEntries)}
        onClear={goBack}
      />
    ) : (
      <DirectoryHeader
        deviceName={device?.name}
        listedAt={directory.data?.listedAt}
        hasListControls={filterText !== null || !(isInaccessible || listing?.entries.length === 0)}
        isFilterOpen={filterText !== null}
        onToggleFilter={() => browser.setFilterText(filterText === null ? "" : null)}
        sortOrder={sortOrder}
        onChangeSortOrder={setSortOrder}
        onBack={goBack}
      />
    );
  // While filtering, the footer and the keyboard would leave a small phone room for only one row.
  const hasFooter = !isInaccessible && (filterText === null || selection.length > 0);
  const footer = hasFooter && (
    <FilesFooter
      selection={selection}
      disabledReason={disabledReason}
      isPicking={actions.isPicking}
      onNewFolder={() => setSheet({ type: "newFolder" })}
      onUpload={actions.pickAndUpload}
      onDownload={(files) => {
        actions.downloadFiles(files);
        browser.selectEntries([]);
      }}
      onDelete={() => setSheet({ type: "delete", entries: selection })}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <Breadcrumb path={path} onOpen={browser.openDirectory} />
      {filterText !== null && (
        <View style={styles.filter}>
          <SearchBar
            placeholder="Filter this folder"
            value={filterText}
            onChangeText={browser.setFilterText}
            autoFocus
          />
        </View>
      )}
      <DirectoryNotice {...stateProps} />
      <View style={styles.list}>
        <EntryList
          key={`${path}/${sortOrder.field}/${sortOrder.isDescending}`}
          rows={rows}
          freeBytes={listing?.freeBytes}
          initialName={browser.previousName}
          selectedNames={selection.length > 0 ? selectedNames : null}
          placeholder={
            <DirectoryPlaceholder
              {...stateProps}
              filterText={filterText ?? ""}
              onClearFilter={() => browser.setFilterText(null)}
              onGoUp={goBack}
            />
          }
          onRefresh={directory.refreshListing}
          onOpen={openEntry}
          onOpenMenu={openMenu}
          onToggle={browser.toggleSelection}
          onRetry={actions.retryOperation}
        />
      </View>
      <TransferTray deviceId={deviceId} onRetry={actions.retryOperation} />
      {sheet && (
        <ActionSheets
          sheet={sheet}
          onChange={setSheet}
          actions={actions}
          deviceName={deviceName}
          disabledReason={disabledReason}
          onSelect={browser.toggleSelection}
          onDeleted={() => browser.selectEntries([])}
        />
      )}
      {conflict && (
        <ConflictSheet
          conflict={conflict}
          remainingCount={actions.conflicts.length - 1}
          onResolve={actions.resolveConflicts}
        />
      )}
    </Screen>
  );
}

/** Memoized in two steps, so that typing a filter does not sort a large directory again. */
function useRows(entries: FileEntry[], sortOrder: SortOrder, filterText: string, changes: FileOperation[]): FileRow[] {
  const sortedEntries = useMemo(() => sortEntries(entries, sortOrder), [entries, sortOrder]);
  return useMemo(
    () => createFileRows(filterEntries(sortedEntries, filterText), changes),
    [sortedEntries, filterText, changes],
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  list: { flex: 1 },
});
