import { constraints } from "../../Api/constraints.ts";
import { formatByteSize } from "../Text/formatText.ts";

export const MAX_FILE_BYTES = constraints.StoredFile.sizeBytes.maximum;
export const MAX_FILE_SIZE_TEXT = formatByteSize(MAX_FILE_BYTES);

/** Returns why a file of `sizeBytes` cannot be transferred, or null. */
export function describeSizeProblem(sizeBytes: number): string | null {
  if (sizeBytes <= MAX_FILE_BYTES) return null;
  const size = formatByteSize(sizeBytes);
  return `This file is ${size === MAX_FILE_SIZE_TEXT ? `just over ${size}` : size}. The limit is ${MAX_FILE_SIZE_TEXT}.`;
}

/** "18 of 29 MB", or "640 kB of 29 MB" while the units differ. Null before the first byte. */
export function formatByteProgress(transferredBytes: number, totalBytes: number): string | null {
  if (transferredBytes === 0 || totalBytes === 0) return null;
  const [amount, unit] = formatByteSize(transferredBytes).split(" ");
  const total = formatByteSize(totalBytes);
  return total.endsWith(` ${unit}`) ? `${amount} of ${total}` : `${amount} ${unit} of ${total}`;
}
