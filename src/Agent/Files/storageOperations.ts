import { constraints } from "../../Api/constraints.ts";
import type { CommandOfType, Schemas } from "../../Api/types.ts";
import { isSameName } from "../../Model/Files/fileName.ts";
import { getParentPath, joinPath } from "../../Model/Files/storagePath.ts";
import type { SharedStorage } from "../../Services/SharedStorage.ts";
import { requireEntry, resolveAccessiblePath, resolveChangeablePath, resolveTarget } from "./pathResolution.ts";

export type EntryResult = { entry: Schemas["FileEntry"] };

export async function listDirectory(
  storage: SharedStorage,
  payload: CommandOfType<"listDir">["payload"],
): Promise<Schemas["DirectoryListing"]> {
  const path = await resolveAccessiblePath(storage, payload.path);
  const [listing, space] = await Promise.all([
    storage.listDirectory(path, constraints.DirectoryListing.entries.maxItems),
    storage.readSpace(),
  ]);
  return { ...listing, ...space };
}

export async function createDirectory(
  storage: SharedStorage,
  payload: CommandOfType<"mkdir">["payload"],
): Promise<EntryResult> {
  const { path } = await resolveTarget(storage, { ...payload, kind: "directory" });
  await storage.createDirectory(path);
  return { entry: await requireEntry(storage, path) };
}

export async function deleteEntry(
  storage: SharedStorage,
  payload: CommandOfType<"delete">["payload"],
): Promise<Record<string, never>> {
  const path = await resolveChangeablePath(storage, payload.path);
  await requireEntry(storage, path, payload.kind);
  await storage.remove(path);
  return {};
}

export async function renameEntry(
  storage: SharedStorage,
  { path, newName, onConflict }: CommandOfType<"rename">["payload"],
): Promise<EntryResult> {
  const sourcePath = await resolveChangeablePath(storage, path);
  const { name, kind } = await requireEntry(storage, sourcePath);
  const directoryPath = getParentPath(sourcePath);
  // Shared storage is case-insensitive, so a change of letter case needs an intermediate name.
  const changesOnlyCase = isSameName(name, newName);
  const target = await resolveTarget(storage, {
    directoryPath,
    name: newName,
    kind,
    onConflict: changesOnlyCase ? "keepBoth" : onConflict,
  });
  await storage.move(sourcePath, target.path, target.shouldReplace);
  if (!changesOnlyCase) return { entry: await requireEntry(storage, target.path) };

  const finalPath = joinPath(directoryPath, newName);
  await storage.move(target.path, finalPath, false);
  return { entry: await requireEntry(storage, finalPath) };
}
