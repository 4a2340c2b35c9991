import type { SharedStorageModule } from "../../../modules/device-agent/src/SharedStorageModule.ts";
import type { SharedStorage } from "../SharedStorage.ts";
import { callNative } from "./callNative.ts";

export function createAndroidSharedStorage(native: SharedStorageModule): SharedStorage {
  return {
    resolvePath: (path) => callNative(() => native.resolvePath(path)),
    readEntry: (path) => callNative(() => native.readEntry(path)),
    listDirectory: (path, limit) => callNative(() => native.listDirectory(path, limit)),
    readSpace: () => callNative(() => native.readSpace()),
    createDirectory: (path) => callNative(() => native.createDirectory(path)),
    move: (sourcePath, targetPath, shouldReplace) =>
      callNative(() => native.move(sourcePath, targetPath, shouldReplace)),
    remove: (path) => callNative(() => native.remove(path)),
    importFile: (fileUri, path) => callNative(() => native.importFile(fileUri, path)),
    exportFile: (path, fileUri) => callNative(() => native.exportFile(path, fileUri)),
  };
}
