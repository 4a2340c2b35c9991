import { sql } from "kysely";
import type { Scope } from "../database/scope.ts";
import { Problem } from "../http/problem.ts";

/** Shared storage compares names without letter case and with composed accents. The slash ends the last name. */
function convertToPrefix(path: string): string {
  return `${path}/`.normalize("NFC").toLowerCase();
}

/**
 * Throws if any administrator's open download needs one of `removedPaths` or a file below it. The agent runs changes
 * and downloads in separate queues, so a later deletion could overtake the download. The device must be locked.
 */
export async function assertNoDownloadNeeds(
  { database }: Scope,
  deviceId: string,
  removedPaths: string[],
): Promise<void> {
  const downloads = await database
    .selectFrom("commands")
    .select(["id", sql<string>`payload ->> 'path'`.as("path")])
    .where(({ and }) => and({ deviceId, type: "download", finishedAt: null }))
    .execute();
  const download = downloads.find(({ path }) =>
    removedPaths.some((removedPath) => convertToPrefix(path).startsWith(convertToPrefix(removedPath))),
  );
  if (download) throw new Problem("download_in_progress", { detail: `Command ${download.id} needs ${download.path}.` });
}
