import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { formatServerAddress, parseServerAddress } from "./serverAddress.ts";

for (const [input, serverUrl] of [
  ["mdm.example.com", "https://mdm.example.com"],
  ["  HTTPS://MDM.Example.com/ ", "https://mdm.example.com"],
  ["mdm.example.com:8443/tetherline/?source=mail#top", "https://mdm.example.com:8443/tetherline"],
  ["ｍｄｍ．ｅｘａｍｐｌｅ．ｃｏｍ", "https://mdm.example.com"],
  ["\u200Bmdm.example.com", "https://mdm.example.com"],
  ["localhost:3000", "http://localhost:3000"],
  ["https://localhost:3000", "https://localhost:3000"],
  ["http://127.0.0.1:3000", "http://127.0.0.1:3000"],
  ["http://[::1]:3000", "http://[::1]:3000"],
]) {
  test(`reads ${JSON.stringify(input)} as ${serverUrl}`, () => {
    assert.deepEqual(parseServerAddress(input), { isValid: true, serverUrl });
  });
}

for (const [input, expectedMessage] of [
  [" ", /Enter your server/],
  ["mdm example.com", /no spaces/],
  ["http://mdm.example.com", /isn’t encrypted/],
  ["http://localhost.example.com", /isn’t encrypted/],
  ["ftp://mdm.example.com", /must start with https/],
  ["it@example.com", /without a name/],
  ["mdm..example.com", /valid address/],
  ["mdm,example.com", /valid address/],
  ["https//mdm.example.com", /valid address/],
  ["mdm.example.com:99999", /valid address/],
  [`mdm.example.com/${"a".repeat(200)}`, /at most 200/],
] as const) {
  test(`rejects ${JSON.stringify(input.slice(0, 30))} and names the cause`, () => {
    assert.match(parseServerAddress(input).message, expectedMessage);
  });
}

test("a formatted address parses to the same URL", () => {
  const inputs = fc.oneof(fc.webUrl(), fc.domain(), fc.constantFrom("https://localhost:8443", "http://127.0.0.1"));
  fc.assert(
    fc.property(inputs, (input) => {
      const result = parseServerAddress(input);
      fc.pre(result.isValid);
      assert.deepEqual(parseServerAddress(formatServerAddress(result.serverUrl)), result);
    }),
    { seed: 1 },
  );
});
