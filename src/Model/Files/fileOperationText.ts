import type { FileEntry } from "./fileListing.ts";
import { isTransfer, getRequestTarget, type FileOperation, type FileRequest } from "./fileOperation.ts";
import { formatByteProgress } from "./fileSize.ts";
import { capitalizeFirst, formatByteSize, formatCount, joinDetails } from "../Text/formatText.ts";

type RequestType = FileRequest["type"];

const VERBS: Record<RequestType, { base: string; progressive: string; past: string; noun: string }> = {
  mkdir: { base: "create", progressive: "Creating", past: "created", noun: "folder" },
  rename: { base: "rename", progressive: "Renaming", past: "renamed", noun: "item" },
  delete: { base: "delete", progressive: "Deleting", past: "deleted", noun: "item" },
  upload: { base: "upload", progressive: "Uploading", past: "uploaded", noun: "file" },
  download: { base: "download", progressive: "Downloading", past: "downloaded", noun: "file" },
};

/** The line below the name in the row of a change or a transfer. */
export function describeOperation(operation: FileOperation): string {
  const { request, phase, failure } = operation;
  const verb = VERBS[request.type];
  if (failure) return failure.message;
  if (phase === "stopping") return "Cancelling…";
  if (phase === "waiting") return joinDetails(capitalizeFirst(verb.base), "Waiting for the device");
  if (request.type === "rename") return `Renaming to ${request.payload.newName}…`;
  if (!isTransfer(operation)) return `${verb.progressive}…`;

  if (phase === "pending") return "Waiting for earlier transfers";
  if (phase === "ready") return joinDetails("Downloaded", formatByteSize(operation.totalBytes));
  const deviceStep = request.type === "upload" ? "Sending to device" : "Fetching from device";
  const step = phase === "sending" ? "Sending to server" : phase === "receiving" ? "Receiving from server" : deviceStep;
  return joinDetails(step, formatByteProgress(operation.transferredBytes, operation.totalBytes));
}

/** "report.pdf" or "3 files". */
function describeObjects(first: FileRequest, count: number): string {
  return count === 1 ? getRequestTarget(first).name : formatCount(count, VERBS[first.type].noun);
}

/** The toast for succeeded `requests` of one type, or null if there are none. */
export function describeSuccess(requests: FileRequest[]): string | null {
  const [first] = requests;
  return first ? `${describeObjects(first, requests.length)} ${VERBS[first.type].past}` : null;
}

/** The toast for failed `requests` of one type, or null if there are none. Their rows give the reasons. */
export function describeFailure(requests: FileRequest[]): string | null {
  const [first] = requests;
  return first ? `Couldn’t ${VERBS[first.type].base} ${describeObjects(first, requests.length)}` : null;
}

/** The question before `entries` are deleted. */
export function describeDeletion(entries: FileEntry[], deviceName: string): { title: string; message: string } {
  const directoryCount = entries.filter(({ kind }) => kind === "directory").length;
  const [first] = entries;
  if (entries.length === 1 && first) {
    const object = first.kind === "file" ? "the file" : "the folder and everything in it";
    return {
      title: `Delete ${first.name}?`,
      message: `This deletes ${object} from ${deviceName}. It can’t be undone.`,
    };
  }
  const directories = directoryCount === 1 ? "the selected folder" : `the ${directoryCount} selected folders`;
  const contents = directoryCount === 0 ? "" : `, with everything in ${directories}`;
  return {
    title: `Delete ${formatCount(entries.length, "item")}?`,
    message: `This deletes them from ${deviceName}${contents}. It can’t be undone.`,
  };
}
