import type { ReactNode } from "react";
import { Button } from "../../../Components/Button.tsx";
import { IconButton } from "../../../Components/IconButton.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { useNow } from "../../../Components/useNow.ts";
import type { SortOrder } from "../../../Model/Files/fileListing.ts";
import { formatNumber, joinDetails, preventLineBreaks } from "../../../Model/Text/formatText.ts";
import { formatRelativeTime } from "../../../Model/Text/formatTime.ts";
import { SortButton } from "./SortButton.tsx";

type DirectoryHeaderProps = {
  deviceName: string | undefined;
  listedAt: string | null | undefined;
  /** False hides the filter and the sort order, for a directory that has nothing to apply them to. */
  hasListControls: boolean;
  isFilterOpen: boolean;
  onToggleFilter: () => void;
  sortOrder: SortOrder;
  onChangeSortOrder: (sortOrder: SortOrder) => void;
  onBack: () => void;
};

export function DirectoryHeader(props: DirectoryHeaderProps): ReactNode {
  const { deviceName, listedAt, hasListControls, isFilterOpen } = props;
  const now = useNow();
  return (
    <ScreenHeader
      title="Files"
      subtitle={joinDetails(deviceName, listedAt && preventLineBreaks(`listed ${formatRelativeTime(listedAt, now)}`))}
      subtitleLineCount={2}
      onBack={props.onBack}
      actions={
        hasListControls && (
          <>
            <IconButton
              icon="magnify"
              color={isFilterOpen ? "primary" : undefined}
              label={isFilterOpen ? "Close filter" : "Filter by name"}
              onPress={props.onToggleFilter}
            />
            <SortButton order={props.sortOrder} onChange={props.onChangeSortOrder} />
          </>
        )
      }
    />
  );
}

type SelectionHeaderProps = { selectedCount: number; totalCount: number; onSelectAll: () => void; onClear: () => void };

export function SelectionHeader({ selectedCount, totalCount, onSelectAll, onClear }: SelectionHeaderProps): ReactNode {
  return (
    <ScreenHeader
      title={`${formatNumber(selectedCount)} selected`}
      onBack={onClear}
      closeLabel="Clear selection"
      actions={selectedCount < totalCount && <Button variant="text" label="Select all" onPress={onSelectAll} />}
    />
  );
}
