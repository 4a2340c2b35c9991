import assert from "node:assert/strict";
import { test } from "node:test";
import { canCancelCommand, describeCommandStatus } from "./commandState.ts";
import { createCommandTimeline } from "./commandTimeline.ts";

const SENT_AT = "2027-01-10T09:00:00.000Z";
const NOW = Date.parse("2027-01-10T09:01:00.000Z");

function createCommand(fields) {
  return {
    type: "lock",
    state: "queued",
    createdAt: SENT_AT,
    deliveredAt: null,
    startedAt: null,
    finishedAt: null,
    expiresAt: "2027-01-11T09:00:00.000Z",
    ...fields,
  };
}

test("a waiting command says when it expires", () => {
  assert.equal(describeCommandStatus(createCommand({}), NOW), "Waiting for the device.\nExpires in 23 h 59 min.");
});

test("a wipe that expired after it started is unconfirmed", () => {
  const wipe = createCommand({ type: "wipe", state: "expired", startedAt: SENT_AT });
  assert.equal(describeCommandStatus(wipe, NOW), "Wipe started, unconfirmed");
});

test("a lock on a device without a passcode says that anyone can unlock it", () => {
  const lock = createCommand({ state: "succeeded", result: { hasPasscode: false } });
  assert.match(describeCommandStatus(lock, NOW), /anyone can unlock it/);
});

test("an unknown error code has a general text", () => {
  const command = createCommand({ state: "failed", errorCode: "added_later" });
  assert.equal(describeCommandStatus(command, NOW), "The device could not do this.");
});

test("of the running commands only a transfer can be cancelled", () => {
  const results = ["wipe", "upload"].map((type) => canCancelCommand(createCommand({ type, state: "running" })));
  assert.deepEqual(results, [false, true]);
});

test("the timeline of an open command includes the steps ahead", () => {
  assert.deepEqual(
    createCommandTimeline(createCommand({})).map((step) => step.at),
    [SENT_AT, null, null, null],
  );
});

test("the timeline of a cancelled command omits the steps that never happened", () => {
  const timeline = createCommandTimeline(createCommand({ state: "cancelled", finishedAt: SENT_AT }));
  assert.deepEqual(
    timeline.map((step) => step.label),
    ["Sent", "Cancelled"],
  );
});
