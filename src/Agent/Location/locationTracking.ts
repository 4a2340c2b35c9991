import { constraints } from "../../Api/constraints.ts";
import type { Schemas } from "../../Api/types.ts";
import { MINUTE_MS, SECOND_MS } from "../../Model/timeUnits.ts";
import { createSerialExecutor } from "../../Model/serialExecutor.ts";
import { DeviceError } from "../../Services/DeviceError.ts";
import type { MeasuredFix } from "../../Services/LocationProvider.ts";
import type { AgentFeature, FeatureContext } from "../AgentFeature.ts";
import { logFailure } from "../errors.ts";
import { createUploadQueue } from "../uploadQueue.ts";
import { createGeofenceMonitor } from "./geofenceMonitor.ts";

/** While a crossing awaits its second fix, the next one comes this soon and not after the policy's interval. */
export const CONFIRMATION_INTERVAL_MS = 20 * SECOND_MS;
/** Fixes that are closer in time share their error, so the second is no evidence for the first. */
const MIN_FIX_SPACING_MS = 15 * SECOND_MS;
/** A cold GPS start takes about 30 seconds. */
const LOCATE_TIMEOUT_MS = 90 * SECOND_MS;
/** Android delivers a fix somewhat after its interval, so one missed interval is normal. */
const MAX_SILENT_INTERVAL_COUNT = 2;
/** Two weeks at the shortest interval, and about 600 kB. */
const MAX_QUEUED_POINT_COUNT = 4000;
const MAX_QUEUED_CROSSING_COUNT = 1000;

/** `receivedAtMs` is on the device's clock. */
type FixTimes = { measuredAtMs: number; receivedAtMs: number };

/** Reports the position at the policy's interval and on Locate, and evaluates geofences with each fix. */
export function createLocationTracking(context: FeatureContext): AgentFeature {
  const { agentStore, runInBackground } = context;
  const { clock, cryptography, locationProvider } = context.services;
  const runSerially = createSerialExecutor();
  const store = context.createStore<{ lastFix: FixTimes | null }>("location", { lastFix: null });
  const points = createUploadQueue<Schemas["ReportedPoint"]>(context, {
    name: "locationPoints",
    maxLength: MAX_QUEUED_POINT_COUNT,
    batchSize: constraints.LocationReport.points.maxItems,
    sendBatch: (batch) => sendReport({ points: batch, crossings: [] }),
  });
  const crossings = createUploadQueue<Schemas["ReportedCrossing"]>(context, {
    name: "geofenceCrossings",
    maxLength: MAX_QUEUED_CROSSING_COUNT,
    batchSize: constraints.LocationReport.crossings.maxItems,
    sendBatch: (batch) => sendReport({ points: [], crossings: batch }),
  });
  const monitor = createGeofenceMonitor(context, crossings.addItem);
  let subscriptions: (() => void)[] = [];
  /** What the provider was last told; 0 is stopped. Null at first, because Android keeps updates across restarts. */
  let requestedIntervalMs: number | null = null;

  function sendReport(content: Omit<Schemas["LocationReport"], "deviceTimeMs">): Promise<unknown> {
    return context.getApi().POST("/agent/locations", { body: { ...content, deviceTimeMs: clock.now() } });
  }

  /** 0 unless the policy has reporting on and the device has the `location` capability. */
  function getPolicyIntervalMs(): number {
    const { appliedPolicy, capabilities, isRetiring } = agentStore.getState();
    const canReport = capabilities.includes("location") && !isRetiring;
    return canReport ? (appliedPolicy?.locationIntervalMin ?? 0) * MINUTE_MS : 0;
  }

  /** A failure is retried at the next check-in. */
  async function requestUpdates(): Promise<void> {
    const policyIntervalMs = getPolicyIntervalMs();
    const intervalMs = monitor.needsFix() ? Math.min(CONFIRMATION_INTERVAL_MS, policyIntervalMs) : policyIntervalMs;
    if (intervalMs === requestedIntervalMs) return;
    try {
      await (intervalMs > 0 ? locationProvider.startUpdates(intervalMs) : locationProvider.stopUpdates());
      requestedIntervalMs = intervalMs;
    } catch (error) {
      logFailure(error);
    }
  }

  async function reconcileState(): Promise<void> {
    if (agentStore.getState().isRetiring) return;
    await monitor.reconcileState();
    await requestUpdates();
  }

  async function recordFix({ measuredAtMs, ...fix }: MeasuredFix, source: "interval" | "locate"): Promise<void> {
    const { enrollment, isRetiring } = agentStore.getState();
    // A fix can arrive after the retirement. If it were queued, the next organization would receive it.
    if (!enrollment || isRetiring) return;
    const now = clock.now();
    const { lastFix } = store.getState();
    // Android may deliver a cached fix again, or several delayed ones at once, so the time of arrival says nothing.
    // The absolute value allows for a clock that was set back.
    const isIndependent = !lastFix || Math.abs(measuredAtMs - lastFix.measuredAtMs) >= MIN_FIX_SPACING_MS;
    if (isIndependent || source === "locate") {
      await points.addItem({ ...fix, id: cryptography.createUuid(), deviceTimeMs: now });
    }
    if (!isIndependent) return;
    await store.save({ lastFix: { measuredAtMs, receivedAtMs: now } });
    await monitor.evaluateFix(fix);
    await requestUpdates();
  }

  /** After the clock is set back, expo-location drops every update until the clock passes that of the last one. */
  async function requestOverdueFix(): Promise<void> {
    const { lastFix } = store.getState();
    const intervalMs = getPolicyIntervalMs();
    if (!lastFix || intervalMs === 0) return;
    if (Math.abs(clock.now() - lastFix.receivedAtMs) <= MAX_SILENT_INTERVAL_COUNT * intervalMs) return;
    const fix = await locationProvider.getCurrentFix();
    await runSerially(() => recordFix(fix, "interval"));
  }

  async function locateDevice(): Promise<Record<string, never>> {
    const { appliedPolicy, assignedPolicy } = agentStore.getState();
    // The version that turned reporting on may have arrived in the same check-in and not be applied yet.
    const isUpToDate = appliedPolicy?.id === assignedPolicy?.id && appliedPolicy?.version === assignedPolicy?.version;
    if (isUpToDate && appliedPolicy?.locationIntervalMin === 0) {
      throw new DeviceError("location_reporting_off", "locationIntervalMin is 0 in the applied policy.");
    }
    const fix = await locationProvider.getCurrentFix();
    await runSerially(() => recordFix(fix, "locate"));
    await points.flushItems();
    return {};
  }

  return {
    commandHandlers: { locate: { timeoutMs: LOCATE_TIMEOUT_MS, execute: locateDevice } },
    getCheckInFields: () => ({ activeGeofenceId: monitor.getActiveGeofenceId() }),
    async onStart() {
      subscriptions = [
        locationProvider.onFix((fix) => {
          if (getPolicyIntervalMs() > 0) runInBackground(() => runSerially(() => recordFix(fix, "interval")));
        }),
        agentStore.subscribe(({ appliedPolicy, capabilities }, previous) => {
          const isNewPolicy = appliedPolicy !== previous.appliedPolicy;
          if (isNewPolicy || capabilities.join() !== previous.capabilities.join()) {
            runInBackground(() => runSerially(reconcileState));
          }
        }),
      ];
      await runSerially(reconcileState);
    },
    async onSync() {
      await runSerially(reconcileState);
      await Promise.all([points.flushItems(), crossings.flushItems()]);
      await requestOverdueFix().catch(logFailure);
    },
    async onUnenroll() {
      await runSerially(() => locationProvider.stopUpdates());
      requestedIntervalMs = 0;
    },
    onStop() {
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
