import { expect, test } from "vitest";
import { createEnrollmentRequest } from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const MAX_FAILED_ENROLLMENTS = 30;

const server = useTestServer({ TRUST_PROXY: "1" });

function postInvalidEnrollment(ipAddress) {
  return server.anonymous.post("/enroll", createEnrollmentRequest("00000000")).set("X-Forwarded-For", ipAddress);
}

test.each([
  ["another address of its IPv6 network", "2001:db8:0:1::1", "2001:DB8:0:1:ffff::2", "rate_limited"],
  ["another IPv6 network", "2001:db8:0:1::1", "2001:db8:0:2::1", "token_invalid"],
  ["its IPv4 address in IPv6 notation", "192.0.2.1", "::ffff:192.0.2.1", "rate_limited"],
  ["another IPv4 address in IPv6 notation", "::ffff:192.0.2.1", "::ffff:192.0.2.2", "token_invalid"],
  ["a forwarded value that is no address", "192.0.2.1", "unknown", "token_invalid"],
])("after a client's failures, answers %s (%s, %s) with %s", async (_, firstAddress, secondAddress, code) => {
  for (let count = 0; count < MAX_FAILED_ENROLLMENTS; count++) await postInvalidEnrollment(firstAddress);

  expect((await postInvalidEnrollment(secondAddress)).body.code).toBe(code);
});
