import type { ReactNode } from "react";
import { ConfirmSheet } from "../../../Components/ConfirmSheet.tsx";
import { MenuSheet, type MenuItem } from "../../../Components/Menu.tsx";
import { PromptSheet } from "../../../Components/PromptSheet.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { describeEntry, type FileEntry } from "../../../Model/Files/fileListing.ts";
import { describeNameProblem } from "../../../Model/Files/fileName.ts";
import { describeDeletion } from "../../../Model/Files/fileOperationText.ts";
import type { FileActions } from "./useFileActions.ts";

export type OpenSheet =
  | { type: "newFolder" }
  | { type: "menu"; entry: FileEntry }
  | { type: "rename"; entry: FileEntry }
  | { type: "delete"; entries: FileEntry[] };

type Props = {
  sheet: OpenSheet;
  onChange: (sheet: OpenSheet | null) => void;
  actions: FileActions;
  deviceName: string;
  disabledReason: string | null;
  onSelect: (entry: FileEntry) => void;
  onDeleted: () => void;
};

/** Keyboards differ in whether they compose accents, and other apps expect the composed form. */
function normalizeName(text: string): string {
  return text.normalize("NFC");
}

export function ActionSheets(props: Props): ReactNode {
  const { sheet, onChange, actions } = props;
  const closeSheet = () => onChange(null);
  const promptProps = {
    visible: true,
    onClose: closeSheet,
    validate: (text: string) => describeNameProblem(normalizeName(text)),
    inputProps: { autoCorrect: false, autoComplete: "off" },
  } as const;

  switch (sheet.type) {
    case "menu":
      return <EntryMenu {...props} entry={sheet.entry} />;
    case "newFolder":
      return (
        <PromptSheet
          {...promptProps}
          title="New folder"
          label="Folder name"
          submitLabel="Create"
          onSubmit={(text) => {
            closeSheet();
            actions.createDirectory(normalizeName(text));
          }}
        />
      );
    case "rename":
      return (
        <PromptSheet
          {...promptProps}
          title={sheet.entry.kind === "directory" ? "Rename folder" : "Rename file"}
          label="Name"
          initialValue={sheet.entry.name}
          submitLabel="Rename"
          onSubmit={(text) => {
            closeSheet();
            if (text !== sheet.entry.name) actions.renameEntry(sheet.entry, normalizeName(text));
          }}
        />
      );
    case "delete":
      return (
        <ConfirmSheet
          {...describeDeletion(sheet.entries, props.deviceName)}
          visible
          destructive
          onClose={closeSheet}
          icon="trash-can-outline"
          confirmLabel="Delete"
          onConfirm={() => {
            closeSheet();
            actions.deleteEntries(sheet.entries);
            props.onDeleted();
          }}
        />
      );
  }
}

function EntryMenu({ entry, onChange, actions, disabledReason, onSelect }: Props & { entry: FileEntry }): ReactNode {
  const now = useNow();
  const downloadItem: MenuItem = {
    label: "Download",
    icon: "download-outline",
    disabledReason,
    onPress: () => actions.downloadFiles([entry]),
  };
  const items: MenuItem[] = [
    ...(entry.kind === "file" ? [downloadItem] : []),
    { label: "Rename", icon: "pencil-outline", disabledReason, onPress: () => onChange({ type: "rename", entry }) },
    { label: "Select", icon: "checkbox-marked-circle-outline", onPress: () => onSelect(entry) },
    {
      label: "Delete",
      icon: "trash-can-outline",
      destructive: true,
      disabledReason,
      onPress: () => onChange({ type: "delete", entries: [entry] }),
    },
  ];
  return (
    <MenuSheet
      visible
      onClose={() => onChange(null)}
      title={entry.name}
      subtitle={describeEntry(entry, now)}
      items={items}
    />
  );
}
