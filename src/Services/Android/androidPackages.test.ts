import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { createFakeNativeModule, createNativeError } from "../../../dev/fakeNativeModule.ts";
import { createAndroidPackages } from "./androidPackages.ts";

const PACKAGE_NAME = "com.fieldops.stock";

function startInstall(install = () => new Promise(() => undefined)) {
  const native = createFakeNativeModule({ install, abandonOperation: () => undefined });
  const controller = new AbortController();
  const operation = { signal: controller.signal, onWaitingForUser: mock.fn() };
  const outcome = createAndroidPackages(native).install(PACKAGE_NAME, "file:///cache/installer", operation);
  return { native, controller, operation, outcome };
}

test("reports only its own package's wait for the device user", () => {
  const { native, operation } = startInstall();

  native.emit("onWaitingForUser", { packageName: "com.example.other" });
  native.emit("onWaitingForUser", { packageName: PACKAGE_NAME });

  assert.equal(operation.onWaitingForUser.mock.callCount(), 1);
});

test("abandons the native operation when the signal aborts", () => {
  const { native, controller } = startInstall();

  controller.abort();

  assert.deepEqual(native.calls.at(-1), ["abandonOperation", PACKAGE_NAME]);
});

test("rejects with the installer's reason", async () => {
  const { outcome } = startInstall(() => Promise.reject(createNativeError("DEVICE:app_downgrade", "Downgrade")));

  await assert.rejects(outcome, { name: "DeviceError", code: "app_downgrade" });
});

test("passes a managed config as a map", async () => {
  const native = createFakeNativeModule({ setManagedConfig: async () => undefined });

  await createAndroidPackages(native).setManagedConfig(PACKAGE_NAME, [{ key: "depot", value: "North" }]);

  assert.deepEqual(native.calls, [["setManagedConfig", PACKAGE_NAME, { depot: "North" }]]);
});
