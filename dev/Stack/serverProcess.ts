import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

/** Relative to the repository root, where npm runs every script. */
const SERVER_ENTRY_PATH = "server/src/main.ts";
const PINO_ERROR_LEVEL = 50;

export type ServerProcess = {
  url: string;
  pid: number;
  /** Sends `signal` and waits for the exit. SIGKILL simulates a crash. */
  stop(signal?: NodeJS.Signals): Promise<void>;
};

/**
 * Starts the server as `npm start` does, with the default log level, and resolves once it listens. Its errors go to
 * stderr. `entryPath` can name another program that logs `{ url }` as JSON when it listens.
 */
export async function startServerProcess(
  variables: Record<string, string>,
  entryPath: string = SERVER_ENTRY_PATH,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [entryPath], {
    env: { ...process.env, ...variables, LOG_LEVEL: "info" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  const logLines = createInterface(child.stdout);

  const url = await new Promise<string>((resolve, reject) => {
    logLines.on("line", (line) => {
      // Parsing each request's line would take CPU time from a benchmark.
      if (line.includes('"req":') && !line.startsWith(`{"level":${PINO_ERROR_LEVEL}`)) return;
      const entry = JSON.parse(line) as { level?: number; url?: string };
      if (entry.url) resolve(entry.url);
      if (Number(entry.level) >= PINO_ERROR_LEVEL) console.error(line);
    });
    exit.then(([exitCode]) => reject(new Error(`${entryPath} exited with code ${exitCode} before listening.`)), reject);
  });

  return {
    url,
    pid: Number(child.pid),
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      await exit;
    },
  };
}
