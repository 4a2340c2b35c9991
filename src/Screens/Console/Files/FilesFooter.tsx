import type { ReactNode } from "react";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { ButtonRow } from "../../../Components/ButtonRow.tsx";
import type { FileEntry } from "../../../Model/Files/fileListing.ts";

/** Each entry becomes a command, and every check-in of the device carries all that are open. */
const MAX_SELECTION_COUNT = 200;

type Props = {
  selection: FileEntry[];
  disabledReason: string | null;
  isPicking: boolean;
  onNewFolder: () => void;
  onUpload: () => void;
  onDownload: (files: FileEntry[]) => void;
  onDelete: () => void;
};

/** The directory's actions, or the selection's while there is one. */
export function FilesFooter(props: Props): ReactNode {
  const { selection } = props;
  const selectionReason =
    selection.length > MAX_SELECTION_COUNT ? `Select at most ${MAX_SELECTION_COUNT} items at a time.` : null;
  const disabledReason = props.disabledReason ?? selectionReason;
  const isDisabled = disabledReason !== null;
  const files = selection.filter(({ kind }) => kind === "file");
  const directoryNote = files.length === 0 ? "Folders can’t be downloaded." : "Download leaves out folders.";
  const note = disabledReason ?? (files.length < selection.length ? directoryNote : null);
  return (
    <>
      {note !== null && (
        <AppText variant="secondary" centered>
          {note}
        </AppText>
      )}
      {selection.length === 0 ? (
        <ButtonRow>
          <Button
            variant="tonal"
            icon="folder-plus-outline"
            label="New folder"
            onPress={props.onNewFolder}
            disabled={isDisabled}
          />
          <Button
            icon="upload"
            label="Upload"
            onPress={props.onUpload}
            pending={props.isPicking}
            disabled={isDisabled}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            variant="tonal"
            icon="download-outline"
            label="Download"
            onPress={() => props.onDownload(files)}
            disabled={isDisabled || files.length === 0}
          />
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label="Delete"
            onPress={props.onDelete}
            disabled={isDisabled}
          />
        </ButtonRow>
      )}
    </>
  );
}
