import type { ReactNode } from "react";
import { Button } from "../../../../Components/Button.tsx";
import { ScreenHeader } from "../../../../Components/ScreenHeader.tsx";
import { formatNumber } from "../../../../Model/Text/formatText.ts";

type Props = {
  selectedCount: number;
  /** How many devices match the filter, loaded or not; undefined until that is known. */
  matchCount: number | undefined;
  isAllSelected: boolean;
  isFiltered: boolean;
  onSelectAll: () => void;
  onClose: () => void;
};

export function SelectionHeader({
  selectedCount,
  matchCount,
  isAllSelected,
  isFiltered,
  onSelectAll,
  onClose,
}: Props): ReactNode {
  const scope = isFiltered ? "All that match the filter" : "All devices";
  return (
    <ScreenHeader
      title={`${formatNumber(selectedCount)} selected`}
      subtitle={isAllSelected ? scope : undefined}
      onBack={onClose}
      closeLabel="Clear selection"
      actions={
        matchCount && !isAllSelected ? (
          <Button variant="text" label={`Select all ${formatNumber(matchCount)}`} onPress={onSelectAll} />
        ) : null
      }
    />
  );
}
