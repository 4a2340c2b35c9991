import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { setImmediate as flushTasks } from "node:timers/promises";
import { createManualClock } from "../../../dev/Simulator/manualClock.ts";
import { createMemoryStorage } from "../../../dev/Simulator/memoryStorage.ts";
import { ApiError, NetworkError } from "../../Api/errors.ts";
import { createPersistedStore } from "../persistedStore.ts";
import { createCommandRunner } from "./commandRunner.ts";
import { createJournal, selectStoredJournal } from "./journal.ts";

const TIMEOUT_MS = 10_000;

const neverSettle = () => new Promise(() => undefined);
const acknowledge = (_id, { state }) => ({ state, cancelRequested: false });
const createHandler = (execute, options = {}) => ({ timeoutMs: TIMEOUT_MS, execute: mock.fn(execute), ...options });
const createCommand = (id, type, fields = {}) => ({ id, type, payload: {}, state: "delivered", ...fields });

async function startRunner(handlers, { respond = acknowledge, storage = createMemoryStorage() } = {}) {
  const clock = createManualClock();
  const { signal } = new AbortController();
  const initialState = { entries: [] };
  const store = createPersistedStore({
    storage,
    key: "journal",
    initialState,
    signal,
    selectStoredState: selectStoredJournal,
  });
  await store.load();
  const journal = createJournal(store);
  const reports = [];
  const runner = createCommandRunner({
    clock,
    signal,
    journal,
    handlers: new Map(Object.entries(handlers)),
    async sendReport(id, report) {
      reports.push([id, report.errorCode ?? report.progress?.transferredBytes ?? report.state].join(" "));
      return respond(id, report);
    },
    runInBackground: (task) => void task().catch(() => undefined),
    onReportDelivered: () => undefined,
  });
  runner.recoverCommands();
  await flushTasks();

  async function acceptCommands(...commands) {
    runner.acceptCommands(commands);
    await flushTasks();
  }

  async function advanceClock(durationMs) {
    clock.advance(durationMs);
    await flushTasks();
  }

  return { acceptCommands, advanceClock, journal, reports, storage };
}

test("does not execute a command that the server has as expired", async () => {
  const lock = createHandler(async () => ({}));
  const { acceptCommands } = await startRunner({ lock }, { respond: () => ({ state: "expired" }) });

  await acceptCommands(createCommand("a", "lock"));

  assert.equal(lock.execute.mock.callCount(), 0);
});

test("ignores a finished command in an outdated check-in response", async () => {
  const { acceptCommands, reports } = await startRunner({ lock: createHandler(async () => ({})) });
  await acceptCommands(createCommand("a", "lock"));

  await acceptCommands(createCommand("a", "lock"));

  assert.deepEqual(reports, ["a running", "a succeeded"]);
});

test("fails an unknown command type as unsupported", async () => {
  const { acceptCommands, reports } = await startRunner({});

  await acceptCommands(createCommand("a", "calibrate"));

  assert.deepEqual(reports, ["a unsupported_command"]);
});

test("fails a command on its timeout", async () => {
  const runner = await startRunner({ installApp: createHandler(neverSettle) });
  await runner.acceptCommands(createCommand("a", "installApp"));

  await runner.advanceClock(TIMEOUT_MS);

  assert.deepEqual(runner.reports, ["a running", "a timeout"]);
});

test("starts the next command of a queue after a timeout", async () => {
  const runner = await startRunner({ installApp: createHandler(neverSettle, { queue: "apps" }) });
  await runner.acceptCommands(createCommand("a", "installApp"), createCommand("b", "installApp"));

  await runner.advanceClock(TIMEOUT_MS);

  assert.deepEqual(runner.reports, ["a running", "a timeout", "b running"]);
});

test("does not make a command wait behind another queue", async () => {
  const handlers = { upload: createHandler(neverSettle, { queue: "files" }), listDir: createHandler(async () => ({})) };
  const { acceptCommands, reports } = await startRunner(handlers);

  await acceptCommands(createCommand("a", "upload"), createCommand("b", "listDir"));

  assert.ok(reports.includes("b succeeded"));
});

test("fails a command as interrupted when the process ended during its execution", async () => {
  const first = await startRunner({ lock: createHandler(neverSettle) });
  await first.acceptCommands(createCommand("a", "lock"));

  const second = await startRunner({ lock: createHandler(neverSettle) }, { storage: first.storage });

  assert.deepEqual(second.reports, ["a interrupted"]);
});

test("does not execute a command that it cannot journal", async () => {
  const storage = { ...createMemoryStorage(), setItem: () => Promise.reject(new Error("Storage is full.")) };
  const warn = mock.method(console, "warn", () => undefined);
  const { acceptCommands, reports } = await startRunner({ ring: createHandler(async () => ({})) }, { storage });

  await acceptCommands(createCommand("a", "ring"));

  warn.mock.restore();
  assert.deepEqual(reports, ["a platform_error"]);
});

test("replaces a result that the server refuses permanently with a failure", async () => {
  function respond(id, report) {
    if (report.state !== "succeeded") return acknowledge(id, report);
    throw new ApiError({ status: 413, code: "payload_too_large", title: "Too large" });
  }
  const { acceptCommands, journal, reports } = await startRunner(
    { lock: createHandler(async () => ({})) },
    { respond },
  );

  await acceptCommands(createCommand("a", "lock"));

  assert.deepEqual([reports.at(-1), journal.listEntries()], ["a platform_error", []]);
});

test("keeps a transient result out of storage", async () => {
  const listDir = createHandler(async () => ({ name: "Reports" }), { isResultTransient: true });
  const respond = (id, report) =>
    report.result ? Promise.reject(new NetworkError("unreachable", "Offline")) : acknowledge(id, report);
  const { acceptCommands, storage } = await startRunner({ listDir }, { respond });

  await acceptCommands(createCommand("a", "listDir"));

  assert.deepEqual(JSON.parse(await storage.getItem("journal")).entries, [
    { id: "a", type: "listDir", phase: "started" },
  ]);
});

test("aborts a running command when its cancellation is requested", async () => {
  const upload = createHandler((_payload, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject)));
  const { acceptCommands, reports } = await startRunner({ upload });
  await acceptCommands(createCommand("a", "upload"));

  await acceptCommands(createCommand("a", "upload", { state: "running", cancelRequested: true }));

  assert.deepEqual(reports, ["a running", "a cancelled"]);
});

test("sends only the first and the latest of several quick progress reports", async () => {
  const upload = createHandler((_payload, { reportProgress }) => {
    for (const transferredBytes of [10, 20, 30]) reportProgress({ phase: "transferring", transferredBytes });
    return neverSettle();
  });
  const runner = await startRunner({ upload });
  await runner.acceptCommands(createCommand("a", "upload"));

  await runner.advanceClock(500);

  assert.deepEqual(runner.reports, ["a running", "a 10", "a 30"]);
});
