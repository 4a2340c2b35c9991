import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as flushTasks } from "node:timers/promises";
import { createManualClock } from "../../../dev/Simulator/manualClock.ts";
import { HOUR_MS, MINUTE_MS } from "../../Model/timeUnits.ts";
import { createConnection, probeServer } from "./connection.ts";
import { startOnlineMonitor } from "./onlineMonitor.ts";

function createMonitoredConnection() {
  const clock = createManualClock();
  let isServerRunning = true;
  let connectivityListener;
  const network = {
    fetch: async () => (isServerRunning ? Response.json({}) : Promise.reject(new TypeError("Network request failed"))),
    onConnectivityChange(listener) {
      connectivityListener = listener;
      return () => undefined;
    },
  };
  const connection = createConnection({ serverUrl: "https://mdm.fieldops.example" }, { clock, network });
  startOnlineMonitor(connection);
  return {
    clock,
    isOffline: () => connection.onlineStore.getState().isOffline,
    reportConnectivity: (isConnected) => connectivityListener(isConnected),
    /** Also sends the request that detects the change. */
    async setServerRunning(isRunning) {
      isServerRunning = isRunning;
      await probeServer(connection);
    },
  };
}

async function recoverFromLongOutage() {
  const { clock, setServerRunning } = createMonitoredConnection();
  await setServerRunning(false);
  await flushTasks(clock.advance(MINUTE_MS));
  await setServerRunning(true);
  return { clock, setServerRunning };
}

test("probes one second after a failed request", async () => {
  const { clock, setServerRunning } = createMonitoredConnection();

  await setServerRunning(false);

  assert.deepEqual(clock.listPendingDelays(), [1000]);
});

test("is offline as soon as the phone loses its network", () => {
  const { isOffline, reportConnectivity } = createMonitoredConnection();

  reportConnectivity(false);

  assert.equal(isOffline(), true);
});

test("is online when the server answers a phone without a network, as over adb reverse", async () => {
  const { clock, isOffline, reportConnectivity } = createMonitoredConnection();
  reportConnectivity(false);

  await flushTasks(clock.advance(1000));

  assert.equal(isOffline(), false);
});

test("stops probing once the server answers", async () => {
  const { clock } = await recoverFromLongOutage();

  assert.deepEqual(clock.listPendingDelays(), []);
});

test("keeps the long probe delay when a request fails soon after a recovery", async () => {
  const { clock, setServerRunning } = await recoverFromLongOutage();
  clock.advance(20_000);

  await setServerRunning(false);

  assert.deepEqual(clock.listPendingDelays(), [15_000]);
});

test("returns to the short probe delay once the server has stayed reachable", async () => {
  const { clock, setServerRunning } = await recoverFromLongOutage();
  clock.advance(HOUR_MS);

  await setServerRunning(false);

  assert.deepEqual(clock.listPendingDelays(), [1000]);
});
