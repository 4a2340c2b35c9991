import assert from "node:assert/strict";
import { test } from "node:test";
import { describeAuditEntry, getAuditActorName } from "./auditText.ts";

function getSentence(action, detail = "", commandType = null) {
  return describeAuditEntry({ action, detail, commandType }).sentence;
}

test("states the outcome of a succeeded command with its subject", () => {
  assert.equal(getSentence("command.succeeded", "price-list.pdf", "upload"), "price-list.pdf was added");
});

test("does not state the outcome of a failed command", () => {
  assert.equal(getSentence("command.failed", "", "wipe"), "“Wipe” failed");
});

test("replaces violation codes with their names", () => {
  assert.equal(
    getSentence("compliance.violated", "patch,capability:deviceAdmin"),
    "Non-compliant: security patch and device administration",
  );
});

test("describes an empty group name as a removal from the group", () => {
  assert.equal(getSentence("device.groupChanged"), "Device was removed from its group");
});

test("describes an unknown action without its code", () => {
  assert.equal(getSentence("device.recolored"), "A management action was recorded");
});

test("describes an unknown command type without its code", () => {
  assert.equal(getSentence("command.succeeded", "", "recolor"), "A management action was recorded");
});

test("names the server as Automatic", () => {
  assert.equal(getAuditActorName({ actorType: "system", actorName: null }, "This device"), "Automatic");
});

test("states both names of a renamed file", () => {
  assert.equal(
    getSentence("command.succeeded", "Documents/a.txt → b.txt", "rename"),
    "Documents/a.txt was renamed to b.txt",
  );
});
