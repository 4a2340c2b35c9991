import assert from "node:assert/strict";
import { test } from "node:test";
import { describeError } from "./describeError.ts";
import { ApiError } from "./errors.ts";

test("rounds the wait of a rate limit up to minutes", () => {
  const error = new ApiError({ code: "rate_limited", retryAfterSec: 61 });

  assert.equal(describeError(error), "Too many attempts. Try again in 2 minutes.");
});

test("gives a general message for a code from a newer server", () => {
  assert.equal(describeError(new ApiError({ code: "unknown_code" })), "Something went wrong. Try again.");
});

test("does not show the message of an unexpected exception", () => {
  assert.equal(describeError(new TypeError("x is undefined")), "Something went wrong. Try again.");
});
