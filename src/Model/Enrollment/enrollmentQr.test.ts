import assert from "node:assert/strict";
import { test } from "node:test";
import { encodeEnrollmentQr, parseEnrollmentQr } from "./enrollmentQr.ts";

test("parses the server address and the code that it encoded", () => {
  const content = { serverUrl: "https://mdm.example.com:8443/a&b", code: "7K4MQ9XD" };

  assert.deepEqual(parseEnrollmentQr(encodeEnrollmentQr(content)), { isValid: true, ...content });
});

for (const text of ["", "https://example.com/?server=a.example&code=7K4MQ9XD", "tetherline://enroll?server=%&code=1"]) {
  test(`rejects ${JSON.stringify(text)} as another kind of code`, () => {
    assert.match(parseEnrollmentQr(text).message, /isn’t a Tetherline enrollment token/);
  });
}

test("rejects a server that is not encrypted", () => {
  const text = encodeEnrollmentQr({ serverUrl: "http://mdm.example.com", code: "7K4MQ9XD" });

  assert.match(parseEnrollmentQr(text).message, /isn’t encrypted/);
});

test("names a provisioning code as one for a factory-reset device", () => {
  const text = JSON.stringify({ "android.app.extra.PROVISIONING_ADMIN_EXTRAS_BUNDLE": {} });

  assert.match(parseEnrollmentQr(text).message, /factory-reset/);
});
