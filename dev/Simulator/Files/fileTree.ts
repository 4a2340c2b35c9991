import { foldName } from "../../../src/Model/Files/fileName.ts";
import { getBaseName, getParentPath, splitPath } from "../../../src/Model/Files/storagePath.ts";
import { DeviceError } from "../../../src/Services/DeviceError.ts";

/** Where Android mounts shared storage. A link's target is absolute, so it may lie outside. */
export const STORAGE_MOUNT_PATH = "/storage/emulated/0";

const STANDARD_DIRECTORIES = [
  "Android/data",
  "Android/obb",
  "DCIM",
  "Documents",
  "Download",
  "Movies",
  "Music",
  "Pictures",
];
const DEFAULT_CAPACITY_BYTES = 64_000_000_000;
/** Linux's limit, which ends a cycle of links. */
const MAX_LINK_COUNT = 40;

type NodeFields = { name: string; modifiedAt: number };
/** The content is a function, so that a fleet's large sample files take no memory. */
export type FileNode = NodeFields & { type: "file"; sizeBytes: number; readContent(): Uint8Array<ArrayBuffer> };
export type DirectoryNode = NodeFields & { type: "directory"; children: Map<string, TreeNode> };
type LinkNode = NodeFields & { type: "link"; targetPath: string };
export type TreeNode = FileNode | DirectoryNode | LinkNode;

function createDirectoryNode(name: string, modifiedAt: number): DirectoryNode {
  return { type: "directory", name, modifiedAt, children: new Map() };
}

function countBytes(node: TreeNode): number {
  if (node.type !== "directory") return node.type === "file" ? node.sizeBytes : 0;
  return [...node.children.values()].reduce((sum, child) => sum + countBytes(child), 0);
}

/** A case-insensitive file system in memory. Tests and demos edit it directly, as the device's other apps would. */
export class FileTree {
  capacityBytes = DEFAULT_CAPACITY_BYTES;
  readonly #root = createDirectoryNode("", 0);
  readonly #now: () => number;

  constructor(now: () => number) {
    this.#now = now;
    this.reset();
  }

  /** Leaves only the directories of a new phone. */
  reset(): void {
    this.#root.children.clear();
    for (const path of STANDARD_DIRECTORIES) this.addDirectory(path);
  }

  getFreeBytes(): number {
    return Math.max(0, this.capacityBytes - countBytes(this.#root));
  }

  /** Follows no link. */
  findNode(path: string): TreeNode | undefined {
    let node: TreeNode | undefined = this.#root;
    for (const name of splitPath(path))
      node = node?.type === "directory" ? node.children.get(foldName(name)) : undefined;
    return node;
  }

  getDirectory(path: string): DirectoryNode {
    const node = this.findNode(path);
    if (node?.type !== "directory") throw new DeviceError("path_not_found", `"${path}" is not a directory.`);
    return node;
  }

  getFile(path: string): FileNode {
    const node = this.findNode(path);
    if (node?.type !== "file") throw new DeviceError("path_not_found", `"${path}" is not a file.`);
    return node;
  }

  /** Returns `path` without links and dot segments, or null if it leads out of the tree. */
  resolvePath(path: string, linkCount = 0): string | null {
    const names = path.split("/").filter((name) => name !== "" && name !== ".");
    const resolvedNames: string[] = [];
    for (const [index, name] of names.entries()) {
      if (name !== "..") resolvedNames.push(name);
      else if (resolvedNames.pop() === undefined) return null;

      const node = this.findNode(resolvedNames.join("/"));
      if (node?.type !== "link") continue;
      const isOutsideMount = !`${node.targetPath}/`.startsWith(`${STORAGE_MOUNT_PATH}/`);
      if (isOutsideMount || linkCount === MAX_LINK_COUNT) return null;
      const redirectedNames = [node.targetPath.slice(STORAGE_MOUNT_PATH.length), ...names.slice(index + 1)];
      return this.resolvePath(redirectedNames.join("/"), linkCount + 1);
    }
    return resolvedNames.join("/");
  }

  /** Puts `node` at `path`, whose parent must exist, in place of whatever is there. */
  setNode(path: string, node: TreeNode): void {
    const name = getBaseName(path);
    this.getDirectory(getParentPath(path)).children.set(foldName(name), { ...node, name });
  }

  removeNode(path: string): void {
    if (this.findNode(path)) this.getDirectory(getParentPath(path)).children.delete(foldName(getBaseName(path)));
  }

  /** Like the other `add` functions, it creates missing parents. */
  addDirectory(path: string, modifiedAt = this.#now()): void {
    if (!this.findNode(path)) this.#addNode(path, createDirectoryNode("", modifiedAt));
  }

  /** A number as `content` adds that many zero bytes. */
  addFile(path: string, content: string | number | Uint8Array<ArrayBuffer>, modifiedAt = this.#now()): void {
    const source = typeof content === "string" ? new TextEncoder().encode(content) : content;
    const sizeBytes = typeof source === "number" ? source : source.length;
    const readContent = () => (typeof source === "number" ? new Uint8Array(source) : source);
    this.#addNode(path, { type: "file", name: "", modifiedAt, sizeBytes, readContent });
  }

  addLink(path: string, targetPath: string): void {
    this.#addNode(path, { type: "link", name: "", modifiedAt: this.#now(), targetPath });
  }

  listNames(path: string): string[] {
    return [...this.getDirectory(path).children.values()].map(({ name }) => name).sort();
  }

  readText(path: string): string {
    return new TextDecoder().decode(this.getFile(path).readContent());
  }

  #addNode(path: string, node: TreeNode): void {
    this.addDirectory(getParentPath(path), node.modifiedAt);
    this.setNode(path, node);
  }
}
