import assert from "node:assert/strict";
import { test } from "node:test";
import { ApiError } from "./errors.ts";
import { setFormErrors } from "./formErrors.ts";

function collectErrors(problem, fieldsByCode?) {
  const messages = {};
  const form = { getValues: () => ({ name: "" }), setError: (name, { message }) => (messages[name] = message) };
  setFormErrors(form, new ApiError(problem), fieldsByCode);
  return messages;
}

test("puts a validation error on its field", () => {
  const errors = [{ field: "name", message: "must have 2 to 60 characters" }];

  assert.deepEqual(collectErrors({ code: "invalid_request", errors }), { name: "Must have 2 to 60 characters." });
});

test("puts a problem on the field that the caller names for its code", () => {
  assert.deepEqual(collectErrors({ code: "name_taken" }, { name_taken: "name" }), {
    name: "That name is already in use.",
  });
});

test("puts an error of a field that the form lacks on the root", () => {
  const errors = [{ field: "version", message: "must be a number" }];

  assert.deepEqual(Object.keys(collectErrors({ code: "invalid_request", errors })), ["root"]);
});
