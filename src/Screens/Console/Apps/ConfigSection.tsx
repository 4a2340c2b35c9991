import { useState, type ReactNode } from "react";
import type { Schemas } from "../../../Api/types.ts";
import { IconButton } from "../../../Components/IconButton.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Section } from "../../../Components/Section.tsx";
import { MAX_CONFIG_ENTRIES } from "../../../Model/Apps/catalogAppForm.ts";
import { ConfigEntrySheet } from "./ConfigEntrySheet.tsx";

type ConfigEntry = Schemas["ConfigEntry"];

/** Enough to recognize a long value, which the entry's sheet shows whole. */
const VALUE_PREVIEW_LENGTH = 80;

type Props = { title: string; footnote: string; entries: ConfigEntry[]; onChange: (entries: ConfigEntry[]) => void };

function describeValue(value: string): string {
  if (value === "") return "Empty";
  return value.length > VALUE_PREVIEW_LENGTH ? `${value.slice(0, VALUE_PREVIEW_LENGTH)}…` : value;
}

/** Edits a managed config as a list of keys and values. */
export function ConfigSection({ title, footnote, entries, onChange }: Props): ReactNode {
  // The index after the last entry stands for a new one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const omitEntry = (omittedIndex: number) => entries.filter((_, index) => index !== omittedIndex);
  const saveEntry = (index: number, entry: ConfigEntry) => {
    onChange([...entries.slice(0, index), entry, ...entries.slice(index + 1)]);
    setEditedIndex(null);
  };
  return (
    <>
      <Section title={title} footnote={footnote}>
        {entries.map(({ key, value }, index) => (
          <ListRow
            key={key}
            icon="tune-variant"
            title={key}
            description={describeValue(value)}
            onPress={() => setEditedIndex(index)}
            action={<IconButton icon="close" label={`Remove ${key}`} onPress={() => onChange(omitEntry(index))} />}
          />
        ))}
        <ListRow
          icon="plus"
          iconColor="primary"
          title="Add setting"
          onPress={() => setEditedIndex(entries.length)}
          disabledReason={entries.length < MAX_CONFIG_ENTRIES ? null : `${MAX_CONFIG_ENTRIES} settings is the limit.`}
        />
      </Section>
      {editedIndex !== null && (
        <ConfigEntrySheet
          entry={entries[editedIndex]}
          otherEntries={omitEntry(editedIndex)}
          onSubmit={(entry) => saveEntry(editedIndex, entry)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
