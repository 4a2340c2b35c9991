import type { Schemas } from "../../../src/Api/types.ts";
import { getParentPath } from "../../../src/Model/Files/storagePath.ts";
import { DeviceError } from "../../../src/Services/DeviceError.ts";
import type { SharedStorage } from "../../../src/Services/SharedStorage.ts";
import type { DeviceStore } from "../deviceState.ts";
import { admitPlatformCall } from "../platformCall.ts";
import type { FileTree, TreeNode } from "./fileTree.ts";
import type { LocalFiles } from "./localFiles.ts";

export function createSimulatedSharedStorage(
  tree: FileTree,
  localFiles: LocalFiles,
  store: DeviceStore,
): SharedStorage {
  async function runPlatformCall<Result>(
    functionName: string,
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    await admitPlatformCall(store, functionName, "allFiles");
    return operation();
  }

  function describeNode(node: TreeNode): Schemas["FileEntry"] {
    const { name, modifiedAt } = node;
    if (node.type === "file") return { name, modifiedAt, kind: "file", sizeBytes: node.sizeBytes };
    return { name, modifiedAt, kind: "directory", sizeBytes: 0 };
  }

  function assertPathUnused(path: string): void {
    if (tree.findNode(path)) throw new DeviceError("name_conflict", `"${path}" exists.`);
  }

  function createDirectory(path: string): void {
    tree.getDirectory(getParentPath(path));
    assertPathUnused(path);
    tree.addDirectory(path);
  }

  function moveNode(sourcePath: string, targetPath: string, shouldReplace: boolean): void {
    const node = tree.findNode(sourcePath);
    if (!node) throw new DeviceError("path_not_found", `"${sourcePath}" does not exist.`);
    // As on Android, names that differ only in letter case are the same file, so the move does nothing.
    if (tree.findNode(targetPath) === node) return;
    if (!shouldReplace) assertPathUnused(targetPath);
    tree.setNode(targetPath, node);
    tree.removeNode(sourcePath);
  }

  async function importFile(fileUri: string, path: string): Promise<void> {
    const content = await localFiles.read(fileUri);
    tree.getDirectory(getParentPath(path));
    const freeBytes = tree.getFreeBytes();
    // A full disk keeps the bytes that fitted.
    tree.addFile(path, content.subarray(0, freeBytes));
    if (content.length > freeBytes) throw new DeviceError("storage_full", "No space left on device.");
  }

  return {
    resolvePath: (path) => runPlatformCall("resolvePath", () => tree.resolvePath(path)),
    readEntry: (path) =>
      runPlatformCall("readEntry", () => {
        const node = tree.findNode(path);
        return node ? describeNode(node) : null;
      }),
    listDirectory: (path, limit) =>
      runPlatformCall("listDirectory", () => {
        const nodes = [...tree.getDirectory(path).children.values()];
        return { entries: nodes.slice(0, limit).map(describeNode), totalCount: nodes.length };
      }),
    readSpace: () =>
      runPlatformCall("readSpace", () => ({ freeBytes: tree.getFreeBytes(), totalBytes: tree.capacityBytes })),
    createDirectory: (path) => runPlatformCall("createDirectory", () => createDirectory(path)),
    move: (sourcePath, targetPath, shouldReplace) =>
      runPlatformCall("move", () => moveNode(sourcePath, targetPath, shouldReplace)),
    remove: (path) => runPlatformCall("remove", () => tree.removeNode(path)),
    importFile: (fileUri, path) => runPlatformCall("importFile", () => importFile(fileUri, path)),
    exportFile: (path, fileUri) =>
      runPlatformCall("exportFile", () => localFiles.write(fileUri, tree.getFile(path).readContent())),
  };
}
