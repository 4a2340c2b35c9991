import type { Context } from "../context.ts";
import { createScope } from "../database/scope.ts";
import { jobs, type Job } from "./jobs.ts";

export function runJob(context: Context, job: Job): Promise<void> {
  return job.run(createScope(context, context.agentDatabase), context);
}

/** Runs each job at its interval, never overlapping itself. Returns a function that stops them and waits. */
export function scheduleJobs(context: Context): () => Promise<void> {
  const activeRuns = new Map<Job, Promise<void>>();

  function startRun(job: Job): void {
    if (activeRuns.has(job)) return;
    const run = runJob(context, job)
      .catch((error: unknown) => context.logger.error({ job: job.run.name, reason: String(error) }, "Job failed"))
      .finally(() => activeRuns.delete(job));
    activeRuns.set(job, run);
  }

  const timers = jobs.map((job) => setInterval(startRun, job.intervalMs, job));
  return async () => {
    for (const timer of timers) clearInterval(timer);
    await Promise.all(activeRuns.values());
  };
}
