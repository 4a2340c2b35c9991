import assert from "node:assert/strict";
import { test } from "node:test";
import { getCommandTitle } from "./commandText.ts";

test("a policy's version number stays on the line of the word before it", () => {
  const title = getCommandTitle({ type: "applyPolicy", subject: "Default policy, version 2" });
  assert.equal(title, "Apply Default policy, version\u00A02");
});
