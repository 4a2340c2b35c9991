import type { ReactNode } from "react";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { ButtonRow } from "../../../Components/ButtonRow.tsx";
import type { FileEntry } from "../../../Model/fileListing.ts";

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
  const { selection, disabledReason } = props;
  const isDisabled = disabledReason !== null;
  const files = selection.filter(({ kind }) => kind === "file");
  const note = disabledReason ?? (files.length < selection.length ? "Folders can’t be downloaded, only files." : null);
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
