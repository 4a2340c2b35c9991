import assert from "node:assert/strict";
import { afterEach, beforeEach, describe, test } from "node:test";
import { startAgentRunner } from "../Simulator/agentRunner.ts";
import { ALL_CAPABILITIES } from "../Simulator/deviceState.ts";
import { createFakePushChannel } from "../Simulator/fakePushChannel.ts";
import { createManualClock } from "../Simulator/manualClock.ts";
import { createSimulatedDevice } from "../Simulator/simulatedDevice.ts";
import earlierStorage from "./earlierAgentStorage.json" with { type: "json" };

// An earlier build wrote the fixture after leaving a geofence whose alternate policy is a kiosk without a camera. The
// result of a lock, two points and the crossing had not reached the server. Installed apps hold such data: never edit it.
const EXIT_PIN = "4071";
const { storage } = earlierStorage;
const { assignedPolicy, enrollment } = storage["agent.state"];

describe("an agent that starts on the storage of an earlier build", () => {
  let device, runner, requests;

  const listBodies = (path) => requests.filter(({ url }) => url.endsWith(path)).map(({ body }) => JSON.parse(body));

  async function answerRequest(url, { body }) {
    requests.push({ url, body });
    const checkIn = { ...enrollment, assignedPolicy, commands: [], violations: [] };
    return Response.json(url.endsWith("/checkin") ? checkIn : { state: "succeeded" });
  }

  beforeEach(async () => {
    requests = [];
    device = createSimulatedDevice({
      clock: createManualClock(),
      pushChannel: createFakePushChannel(),
      fetch: answerRequest,
      state: { capabilities: ALL_CAPABILITIES },
    });
    for (const [storageName, items] of Object.entries(earlierStorage)) {
      for (const [key, value] of Object.entries(items)) {
        await device.services[storageName].setItem(key, JSON.stringify(value));
      }
    }
    runner = await startAgentRunner(device);
    await runner.getAgent().waitUntilIdle();
  });

  afterEach(() => runner.stop());

  test("checks in with its applied policy", () => {
    const { appliedPolicyId, appliedPolicyVersion } = listBodies("/agent/checkin").at(-1);

    assert.deepEqual([appliedPolicyId, appliedPolicyVersion], [assignedPolicy.id, assignedPolicy.version]);
  });

  test("enforces the alternate policy", () => {
    assert.equal(device.store.getState().restrictions.cameraAllowed, false);
  });

  test("accepts the kiosk's exit PIN", async () => {
    assert.notEqual(device.store.getState().lockTaskPackages, null);

    await runner.getAgent().features.kiosk.exitKiosk(EXIT_PIN);

    assert.equal(device.store.getState().lockTaskPackages, null);
  });

  test("sends the result in its journal", () => {
    const [{ id, report }] = storage["agent.journal"].entries;

    assert.deepEqual(listBodies(`/agent/commands/${id}/state`), [report]);
  });

  test("sends its queued points", () => {
    const points = listBodies("/agent/locations").flatMap((report) => report.points);

    assert.deepEqual(points.slice(0, 2), storage["agent.features.locationPoints"].items);
  });

  test("sends its queued crossing and no other", () => {
    const crossings = listBodies("/agent/locations").flatMap((report) => report.crossings);

    assert.deepEqual(crossings, storage["agent.features.geofenceCrossings"].items);
  });
});
