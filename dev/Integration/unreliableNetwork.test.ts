import assert from "node:assert/strict";
import { mock, test } from "node:test";
import * as fc from "fast-check";
import { startEnrolledPhone } from "./fixtures.ts";

const faultArbitrary = fc.constantFrom("none", "none", "dropRequest", "dropResponse", "repeat", "delay", "restart");
const commandTypesArbitrary = fc.array(fc.constantFrom("lock", "ring", "reboot"), { minLength: 1, maxLength: 5 });

/** Applies one fault to each request. A delayed request fails for the agent and arrives after a later one. */
function injectFaults(phone, faults) {
  const delayedRequests = [];
  phone.intercept(async ({ send }) => {
    const fault = faults.shift();
    if (fault === "delay") delayedRequests.push(send);
    if (fault === "dropRequest" || fault === "delay") throw new TypeError("Request lost");
    if (fault === "repeat") await send();
    const response = await send();
    await delayedRequests.pop()?.();
    if (fault === "restart") await phone.runner.restartAgent();
    if (fault === "dropResponse") throw new TypeError("Response lost");
    return response;
  });
}

test("runs every command exactly once when messages are lost, repeated or reordered and the agent restarts", () =>
  fc.assert(
    fc.asyncProperty(
      commandTypesArbitrary,
      fc.array(faultArbitrary, { maxLength: 24, size: "max" }),
      async (types, faults) => {
        const phone = await startEnrolledPhone();
        const executedTypes = [];
        const { deviceControl } = phone.services;
        for (const [type, name] of Object.entries({ lock: "lock", ring: "startRinging", reboot: "reboot" })) {
          const original = deviceControl[name];
          mock.method(deviceControl, name, (...parameters) => {
            executedTypes.push(type);
            return original(...parameters);
          });
        }
        const commands = [];
        for (const type of types) commands.push(await phone.sendCommand(type));
        const remainingFaults = [...faults];
        injectFaults(phone, remainingFaults);

        while (remainingFaults.length > 0) await phone.synchronize();
        await phone.synchronize();

        assert.deepEqual(executedTypes, types);
        for (const { id } of commands) assert.equal((await phone.admin.getCommand(id)).state, "succeeded");
      },
    ),
    { seed: 20270110, numRuns: 25 },
  ));
