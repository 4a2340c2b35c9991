/** Paths are relative to shared storage and separated by "/". */
export const ROOT_PATH = "";

/** Android keeps other apps' private files there. Lowercase, for comparison with `foldPath`. */
const PRIVATE_DIRECTORIES = ["android/data", "android/obb"];

export function splitPath(path: string): string[] {
  return path === ROOT_PATH ? [] : path.split("/");
}

export function joinPath(directoryPath: string, name: string): string {
  return directoryPath === ROOT_PATH ? name : `${directoryPath}/${name}`;
}

export function getParentPath(path: string): string {
  return splitPath(path).slice(0, -1).join("/");
}

export function getBaseName(path: string): string {
  return splitPath(path).at(-1) ?? "";
}

/** Android's file systems ignore letter case and, on some kernels, invisible characters such as U+200B. */
function foldPath(path: string): string {
  return path.replace(/\p{Default_Ignorable_Code_Point}/gu, "").toLowerCase();
}

/** False for an absolute path, one with "." or "..", and other apps' private files. It does not see links. */
export function isPathAccessible(path: string): boolean {
  const foldedPath = foldPath(path);
  const isPlain = splitPath(foldedPath).every((segment) => !["", ".", ".."].includes(segment));
  const isPrivate = PRIVATE_DIRECTORIES.some((directory) => `${foldedPath}/`.startsWith(`${directory}/`));
  return isPlain && !isPrivate && !path.includes("\0");
}

/** False also for the root and for "Android", since deleting or renaming those would take private files along. */
export function isPathChangeable(path: string): boolean {
  const foldedPath = foldPath(path);
  const holdsPrivateFiles = PRIVATE_DIRECTORIES.some((directory) => directory.startsWith(`${foldedPath}/`));
  return foldedPath !== ROOT_PATH && isPathAccessible(path) && !holdsPrivateFiles;
}
