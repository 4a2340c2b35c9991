import type { Schemas } from "../../Api/types.ts";
import { createNumberedName, findNameProblem } from "../../Model/Files/fileName.ts";
import {
  getBaseName,
  getParentPath,
  isPathAccessible,
  isPathChangeable,
  joinPath,
  ROOT_PATH,
} from "../../Model/Files/storagePath.ts";
import { DeviceError } from "../../Services/DeviceError.ts";
import type { SharedStorage } from "../../Services/SharedStorage.ts";

type FileEntry = Schemas["FileEntry"];

export type NewEntry = {
  directoryPath: string;
  name: string;
  kind: Schemas["FileKind"];
  onConflict?: Schemas["ConflictResolution"];
};

function createInaccessibleError(path: string): DeviceError {
  return new DeviceError("path_not_accessible", `Path not accessible: "${path}".`);
}

/** Returns the canonical form of `path`. Both forms are checked, since a link can lead anywhere. */
export async function resolveAccessiblePath(storage: SharedStorage, path: string): Promise<string> {
  const canonicalPath = isPathAccessible(path) ? await storage.resolvePath(path) : null;
  if (canonicalPath === null || !isPathAccessible(canonicalPath)) throw createInaccessibleError(path);
  return canonicalPath;
}

/** For an entry to create, rename or delete. Its last name stays unresolved, so a link is changed and not its target. */
export async function resolveChangeablePath(storage: SharedStorage, path: string): Promise<string> {
  if (path === ROOT_PATH) throw new DeviceError("storage_root_protected", "The storage root cannot be changed.");
  await resolveAccessiblePath(storage, path);
  const entryPath = joinPath(await resolveAccessiblePath(storage, getParentPath(path)), getBaseName(path));
  if (!isPathChangeable(entryPath)) throw createInaccessibleError(path);
  return entryPath;
}

/** With `kind`, an entry of the other kind counts as missing: it is not the one that the administrator saw. */
export async function requireEntry(storage: SharedStorage, path: string, kind?: FileEntry["kind"]): Promise<FileEntry> {
  const entry = await storage.readEntry(path);
  if (entry === null || (kind !== undefined && entry.kind !== kind)) {
    throw new DeviceError("path_not_found", `No ${kind ?? "entry"} exists at "${path}".`);
  }
  return entry;
}

function assertValidName(name: string): void {
  const problem = findNameProblem(name);
  if (problem === null) return;
  throw new DeviceError(
    problem === "tooLong" ? "name_too_long" : "name_invalid",
    `Invalid name "${name}": ${problem}.`,
  );
}

/** Returns the path for a new entry, having applied the administrator's choice to the directory as it is now. */
export async function resolveTarget(
  storage: SharedStorage,
  { directoryPath, name, kind, onConflict }: NewEntry,
): Promise<{ path: string; shouldReplace: boolean }> {
  await requireEntry(storage, await resolveAccessiblePath(storage, directoryPath), "directory");
  assertValidName(name);
  const path = await resolveChangeablePath(storage, joinPath(directoryPath, name));
  const existingEntry = await storage.readEntry(path);
  if (existingEntry === null) return { path, shouldReplace: false };

  // Replace never applies to a directory, whose contents the administrator has not agreed to lose.
  if (onConflict === "replace" && kind === "file" && existingEntry.kind === "file")
    return { path, shouldReplace: true };
  if (onConflict !== "keepBoth") throw new DeviceError("name_conflict", `"${path}" exists.`);
  for (let copyNumber = 1; ; copyNumber++) {
    const numberedPath = joinPath(getParentPath(path), createNumberedName(name, kind, copyNumber));
    if ((await storage.readEntry(numberedPath)) === null) return { path: numberedPath, shouldReplace: false };
  }
}
