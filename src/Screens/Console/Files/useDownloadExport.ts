import { useMutation } from "@tanstack/react-query";
import { useFileOperationRunner } from "../../../Api/Files/fileOperations.ts";
import { useToast } from "../../../Components/useToast.ts";
import type { FileOperation } from "../../../Model/Files/fileOperation.ts";
import { formatCount } from "../../../Model/Text/formatText.ts";
import { useServices } from "../../../Services/ServicesContext.ts";

type DownloadExport = {
  shareFile(download: FileOperation): void;
  saveFiles(downloads: FileOperation[]): void;
  isSaving: boolean;
};

/** Hands finished downloads to the share or save sheet. A shared one stays, as Android never says if it was sent. */
export function useDownloadExport(): DownloadExport {
  const { fileSharing } = useServices();
  const runner = useFileOperationRunner();
  const toast = useToast();

  const sharing = useMutation({
    mutationFn: async ({ localFile }: FileOperation) => localFile && fileSharing.shareFile(localFile),
    onError: () => toast.showError("Couldn’t open the share sheet. Try Save instead."),
  });
  const saving = useMutation({
    mutationFn: (downloads: FileOperation[]) =>
      fileSharing.saveFiles(downloads.flatMap(({ localFile }) => localFile ?? [])),
    onSuccess(isSaved, downloads) {
      if (!isSaved) return;
      for (const download of downloads) runner.dismissOperation(download);
      toast.showSuccess(`${formatCount(downloads.length, "file")} saved`);
    },
    onError: () => toast.showError("Couldn’t save there. Check the free space or choose another folder."),
  });
  return { shareFile: sharing.mutate, saveFiles: saving.mutate, isSaving: saving.isPending };
}
