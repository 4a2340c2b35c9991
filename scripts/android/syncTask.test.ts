import assert from "node:assert/strict";
import { test } from "node:test";
import { DEFAULT_IDLE_TIMEOUT_MS } from "../../src/Agent/agent.ts";
import { findCaptures, MODULE_DIRECTORY, readFiles } from "./moduleSources.ts";

const [serviceSource] = readFiles(`${MODULE_DIRECTORY}/android/src/main/**/SyncTaskService.kt`);

test("the headless task holds its wake lock for longer than the agent may work", () => {
  const [timeoutMinutes] = findCaptures(serviceSource, /TASK_TIMEOUT_MS = (\d+) \* 60 \* 1000L/g);

  assert.ok(Number(timeoutMinutes) * 60_000 > DEFAULT_IDLE_TIMEOUT_MS);
});
