import { useState, type ReactNode } from "react";
import { IconButton } from "../../../Components/IconButton.tsx";
import { OptionSheet, type Option } from "../../../Components/OptionSheet.tsx";
import type { SortOrder } from "../../../Model/Files/fileListing.ts";

export const DEFAULT_SORT_ORDER: SortOrder = { field: "name", isDescending: false };

const SORT_OPTIONS: Option<SortOrder>[] = [
  { label: "Name, A to Z", icon: "sort-alphabetical-ascending", value: DEFAULT_SORT_ORDER },
  { label: "Name, Z to A", icon: "sort-alphabetical-descending", value: { field: "name", isDescending: true } },
  { label: "Newest first", icon: "sort-calendar-descending", value: { field: "date", isDescending: true } },
  { label: "Oldest first", icon: "sort-calendar-ascending", value: { field: "date", isDescending: false } },
  { label: "Largest first", icon: "sort-descending", value: { field: "size", isDescending: true } },
  { label: "Smallest first", icon: "sort-ascending", value: { field: "size", isDescending: false } },
];

type Props = { order: SortOrder; onChange: (order: SortOrder) => void };

export function SortButton({ order, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="sort" label="Sort" onPress={() => setIsOpen(true)} />
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Sort by"
        subtitle="Folders always come first."
        options={SORT_OPTIONS.map((option, index) => ({ ...option, value: index }))}
        value={SORT_OPTIONS.findIndex(({ value }) => value === order)}
        onSelect={(index) => onChange(SORT_OPTIONS[index]?.value ?? DEFAULT_SORT_ORDER)}
      />
    </>
  );
}
