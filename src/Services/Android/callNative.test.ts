import assert from "node:assert/strict";
import { test } from "node:test";
import { createNativeError } from "../../../dev/fakeNativeModule.ts";
import { callNative } from "./callNative.ts";

test("keeps the error code of a Kotlin DeviceException", async () => {
  const error = createNativeError("DEVICE:needs_device_owner", "The deviceOwner capability is missing.");

  await assert.rejects(
    callNative(() => Promise.reject(error)),
    { name: "DeviceError", code: "needs_device_owner" },
  );
});

test("reports any other Kotlin exception as a platform error", async () => {
  const error = createNativeError("ERR_UNEXPECTED", "java.lang.SecurityException: No active admin");

  await assert.rejects(
    callNative(() => Promise.reject(error)),
    { name: "DeviceError", code: "platform_error" },
  );
});

test("keeps only the root cause in the message", async () => {
  const error = createNativeError("ERR_UNEXPECTED", "java.lang.SecurityException: No active admin");

  await assert.rejects(
    callNative(() => Promise.reject(error)),
    { message: "java.lang.SecurityException: No active admin" },
  );
});

test("converts a synchronous failure too", async () => {
  const throwSynchronously = () => {
    throw new TypeError("Received 2 arguments, but 1 was expected");
  };

  await assert.rejects(callNative(throwSynchronously), { name: "DeviceError", code: "platform_error" });
});
