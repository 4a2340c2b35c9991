/** A file on the phone that runs the app, outside any managed storage. */
export type LocalFile = { uri: string; name: string; sizeBytes: number };

type PickOptions = { allowsMultiple: boolean; mimeTypes?: string[] };

export type FilePicker = {
  /** Opens the system's document picker. Resolves with no files if the user cancels; reads no content. */
  pickFiles(options: PickOptions): Promise<LocalFile[]>;
};
