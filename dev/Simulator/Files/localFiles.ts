import { DeviceError } from "../../../src/Services/DeviceError.ts";
import type { LocalFile } from "../../../src/Services/FilePicker.ts";

type Bytes = Uint8Array<ArrayBuffer>;

/** The simulated phone's private files: its cache, and the documents that a picker offers. */
export type LocalFiles = {
  createUri(name: string): string;
  /** Registers a document whose content is loaded only if something reads it. */
  addDocument(name: string, sizeBytes: number, loadContent: () => Promise<Bytes>): LocalFile;
  read(uri: string): Promise<Bytes>;
  write(uri: string, content: Bytes): void;
  remove(uri: string): void;
  listUris(): string[];
};

export function createLocalFiles(): LocalFiles {
  const loaders = new Map<string, () => Promise<Bytes>>();
  let uriCount = 0;

  function createUri(name: string): string {
    uriCount += 1;
    return `simulated://${uriCount}/${encodeURIComponent(name)}`;
  }

  return {
    createUri,
    addDocument(name, sizeBytes, loadContent) {
      const uri = createUri(name);
      loaders.set(uri, loadContent);
      return { uri, name, sizeBytes };
    },
    async read(uri) {
      const loadContent = loaders.get(uri);
      if (!loadContent) throw new DeviceError("path_not_found", `${uri} does not exist.`);
      return loadContent();
    },
    write: (uri, content) => void loaders.set(uri, async () => content),
    remove: (uri) => void loaders.delete(uri),
    listUris: () => [...loaders.keys()],
  };
}
