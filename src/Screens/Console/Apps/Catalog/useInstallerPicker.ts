import { useToast } from "../../../../Components/useToast.ts";
import type { LocalFile } from "../../../../Services/FilePicker.ts";
import { useServices } from "../../../../Services/ServicesContext.ts";

/** Returns a function that opens the document picker and passes the chosen file to `onPicked`. */
export function useInstallerPicker(onPicked: (file: LocalFile) => void): () => void {
  const { filePicker } = useServices();
  const toast = useToast();
  // No type filter: storage providers give APKs several media types, and the server decides what is one.
  return () =>
    void filePicker.pickFiles({ allowsMultiple: false }).then(
      ([file]) => file && onPicked(file),
      () => toast.showError("The file couldn’t be opened. Try again."),
    );
}
