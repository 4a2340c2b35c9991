import assert from "node:assert/strict";
import { test } from "node:test";
import { describeAuditEntry } from "../auditText.ts";

const SENTENCES = [
  ["session.ended", "endedByAdmin,371", "Screen was viewed for 6 min"],
  ["session.ended", "stoppedByUser,45", "Screen was viewed for 45 s: the device user stopped it"],
  ["session.ended", "reasonOfNewerServer,0", "Screen was viewed for 1 s"],
  ["session.timedOut", "noAnswer", "Remote session timed out: nobody answered"],
  ["session.cancelled", "endedByAdmin", "Remote session did not start: the administrator ended it"],
];

for (const [action, detail, sentence] of SENTENCES) {
  test(`${action} with "${detail}" reads "${sentence}"`, () => {
    assert.equal(describeAuditEntry({ action, detail, commandType: null }).sentence, sentence);
  });
}
