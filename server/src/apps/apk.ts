import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { addHours } from "date-fns/addHours";
import type { Config } from "../config.ts";
import type { Scope } from "../database/scope.ts";
import { getContentPath } from "../files/content.ts";
import { retainFile, UNUSED_FILE_RETENTION_HOURS } from "../files/store.ts";
import { Problem } from "../http/problem.ts";
import { apkDetailsSchema, type ApkDetails } from "./schemas.ts";

const READER_PATH = fileURLToPath(new URL("./apkReaderProcess.ts", import.meta.url));
/** Below the console's request timeout. An intact 100 MB file takes about a second. */
const READER_TIMEOUT_MS = 10_000;
const READER_HEAP_MB = 256;

/** One reader runs at a time, because each holds a whole file in memory. */
let readerQueue: Promise<unknown> = Promise.resolve();

/** A malformed file can make the parser loop or allocate without end, so it runs in a process with limits. */
function runReader(path: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const readerArguments = [`--max-old-space-size=${READER_HEAP_MB}`, READER_PATH, path];
    const options = { timeout: READER_TIMEOUT_MS, killSignal: "SIGKILL" } as const;
    execFile(process.execPath, readerArguments, options, (error, output) => {
      // Only a process that could not start is the server's failure. Any other still counts with what it printed.
      if (error?.syscall) reject(error);
      else resolve(output);
    });
  });
}

/** Reads the manifest of a stored file of the organization. Call it outside a transaction: it can take seconds. */
export async function inspectApk(scope: Scope, config: Config, orgId: string, fileId: string): Promise<ApkDetails> {
  const file = await retainFile(scope, orgId, fileId, addHours(scope.now, UNUSED_FILE_RETENTION_HOURS));
  const readerOutput = readerQueue.then(() => runReader(getContentPath(config, file.id)));
  readerQueue = readerOutput.catch(() => undefined);
  const lastCompleteLine = (await readerOutput).split("\n").at(-2) ?? "null";
  const details = apkDetailsSchema.safeParse(JSON.parse(lastCompleteLine));
  if (!details.success) throw new Problem("apk_invalid");
  return details.data;
}
