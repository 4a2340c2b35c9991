import type { Schemas } from "../../Api/types.ts";
import type { Clock } from "../../Services/Clock.ts";

/** Often enough for a progress bar to move smoothly. */
const PROGRESS_INTERVAL_MS = 500;

type Progress = Schemas["CommandProgress"];

/** Sends one report at a time, always the latest, until `signal` aborts. `sendProgress` must not reject. */
export function createProgressReporter(
  clock: Clock,
  signal: AbortSignal,
  sendProgress: (progress: Progress) => Promise<void>,
): (progress: Progress) => void {
  let unsentProgress: Progress | null = null;
  let isThrottled = false;

  async function sendLatestProgress(): Promise<void> {
    const progress = unsentProgress;
    unsentProgress = null;
    isThrottled = progress !== null;
    if (progress === null || signal.aborted) return;
    await sendProgress(progress);
    if (!signal.aborted) clock.schedule(PROGRESS_INTERVAL_MS, sendLatestProgress);
  }

  return (progress) => {
    unsentProgress = progress;
    if (!isThrottled) void sendLatestProgress();
  };
}
