import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { createFakeNativeModule, createNativeError } from "../../../dev/fakeNativeModule.ts";
import { createAndroidKiosk } from "./androidKiosk.ts";

test("reports a refusal of lock task mode with its error code", async () => {
  const refusal = createNativeError("DEVICE:needs_device_owner", "The deviceOwner capability is missing.");
  const kiosk = createAndroidKiosk(createFakeNativeModule({ startLockTask: () => Promise.reject(refusal) }));

  await assert.rejects(kiosk.startLockTask(["com.android.chrome"]), { code: "needs_device_owner" });
});

test("forwards presses of Home until the listener unsubscribes", () => {
  const native = createFakeNativeModule({});
  const listener = mock.fn();
  const unsubscribe = createAndroidKiosk(native).onHomePress(listener);

  native.emit("onHomePress");
  unsubscribe();
  native.emit("onHomePress");

  assert.equal(listener.mock.callCount(), 1);
});
