import { describeError } from "../../../Api/describeError.ts";
import type { DirectoryQuery } from "../../../Api/Files/directories.ts";
import { describeCommandFailure } from "../../../Model/Commands/commandErrors.ts";

export type DirectoryState = {
  directory: DirectoryQuery;
  deviceName: string;
  /** The device has not answered the request for a listing in the time that a connected one takes. */
  isWaiting: boolean;
};

/** Ignores an earlier failure while the next request is under way. */
export function describeDirectoryProblem({ data, error }: DirectoryQuery): string | null {
  if (error) return describeError(error);
  return data?.failure && !data.isRefreshing ? describeCommandFailure(data.failure) : null;
}
