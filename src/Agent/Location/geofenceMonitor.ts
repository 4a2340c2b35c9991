import type { AgentPolicy, Schemas } from "../../Api/types.ts";
import { listUnenforceableSettings } from "../../Model/Policies/policyRequirements.ts";
import type { LocationFix } from "../../Services/LocationProvider.ts";
import type { FeatureContext } from "../AgentFeature.ts";
import { logFailure } from "../errors.ts";
import {
  advancePresence,
  findCrossingDirection,
  isAwaitingFix,
  UNKNOWN_PRESENCE,
  type Presence,
} from "./geofenceEvaluation.ts";

type Geofence = Schemas["AgentGeofence"];
type Crossing = Schemas["ReportedCrossing"];
type DetectedCrossing = Omit<Crossing, "outcome"> & { response: Geofence["action"] | "liftPolicy" | "withdrawPolicy" };

type MonitorState = {
  /** By `getAreaKey`. */
  presences: Record<string, Presence | undefined>;
  /** The geofences whose alternate policy is due, oldest first. The last one is enforced. */
  triggeredIds: string[];
  /** Stored together with `presences`, so that a restart neither loses a crossing nor detects it again. */
  unhandledCrossings: DetectedCrossing[];
};

/** The caller must not run two of its asynchronous functions at once. */
export type GeofenceMonitor = {
  evaluateFix(fix: LocationFix): Promise<void>;
  /** Applies a new policy, and retries an action that a restart interrupted or a policy switch that failed. */
  reconcileState(): Promise<void>;
  /** Whether another fix would settle on which side of a geofence the device is. */
  needsFix(): boolean;
  getActiveGeofenceId(): string | null;
};

/** Moving or resizing a geofence changes its key, so that the edit does not count as a movement of the device. */
function getAreaKey({ id, lat, lng, radiusM }: Geofence): string {
  return [id, lat, lng, radiusM].join();
}

/** Location reporting stays as assigned, or the device could never see the crossing that lifts the alternate. */
function createAlternatePolicy(applied: AgentPolicy, alternate: AgentPolicy): AgentPolicy {
  const { locationIntervalMin, geofenceIds, geofences, maxPatchAgeDays, remoteControl } = applied;
  return { ...alternate, locationIntervalMin, geofenceIds, geofences, maxPatchAgeDays, remoteControl };
}

/** Resolves with whether `task` succeeded, and logs a failure. */
function attemptTask(task: Promise<unknown>): Promise<boolean> {
  return task.then(
    () => true,
    (error: unknown) => {
      logFailure(error);
      return false;
    },
  );
}

export function createGeofenceMonitor(
  context: FeatureContext,
  queueCrossing: (crossing: Crossing) => Promise<void>,
): GeofenceMonitor {
  const { agentStore, services } = context;
  const store = context.createStore<MonitorState>("geofences", {
    presences: {},
    triggeredIds: [],
    unhandledCrossings: [],
  });

  const listGeofences = (): Geofence[] => agentStore.getState().appliedPolicy?.geofences ?? [];
  const getPresence = (geofence: Geofence): Presence =>
    store.getState().presences[getAreaKey(geofence)] ?? UNKNOWN_PRESENCE;
  const findEnforcingGeofence = (): Geofence | undefined =>
    listGeofences().find(({ id }) => id === store.getState().triggeredIds.at(-1));

  function isAlternateStillDue(geofenceId: string): boolean {
    const geofence = listGeofences().find(({ id }) => id === geofenceId);
    if (!geofence?.altPolicy) return false;
    return getPresence(geofence).side !== (geofence.trigger === "exit" ? "inside" : "outside");
  }

  function createCrossing(
    { name }: Geofence,
    direction: Crossing["direction"],
    response: DetectedCrossing["response"],
  ): DetectedCrossing {
    const id = services.cryptography.createUuid();
    return { id, deviceTimeMs: services.clock.now(), geofenceName: name, direction, response };
  }

  /** The alternate in force has the geofences as they were before the change, deleted ones included. */
  function listWithdrawals(geofenceIds: string[]): DetectedCrossing[] {
    return (agentStore.getState().alternatePolicy?.geofences ?? [])
      .filter(({ id }) => geofenceIds.includes(id))
      .map((geofence) => createCrossing(geofence, geofence.trigger, "withdrawPolicy"));
  }

  async function removeObsoleteState(): Promise<void> {
    const { presences, triggeredIds, unhandledCrossings } = store.getState();
    const areaKeys = listGeofences().map(getAreaKey);
    const currentEntries = Object.entries(presences).filter(([key]) => areaKeys.includes(key));
    const dueIds = triggeredIds.filter(isAlternateStillDue);
    if (currentEntries.length === Object.keys(presences).length && dueIds.length === triggeredIds.length) return;
    const withdrawals = listWithdrawals(triggeredIds.filter((id) => !dueIds.includes(id)));
    await store.save({
      presences: Object.fromEntries(currentEntries),
      triggeredIds: dueIds,
      unhandledCrossings: [...unhandledCrossings, ...withdrawals],
    });
  }

  async function enforceDuePolicy(): Promise<void> {
    const { appliedPolicy, alternatePolicy } = agentStore.getState();
    const altPolicy = findEnforcingGeofence()?.altPolicy;
    const duePolicy = appliedPolicy && altPolicy ? createAlternatePolicy(appliedPolicy, altPolicy) : null;
    if (JSON.stringify(duePolicy) !== JSON.stringify(alternatePolicy)) await context.setAlternatePolicy(duePolicy);
  }

  /** Enforcement skips a rule whose capability is missing, and the assigned policy's compliance would not show it. */
  function canEnforceAlternate(): boolean {
    const { alternatePolicy, capabilities } = agentStore.getState();
    // Remote control is not among the rules that an alternate sets.
    return (
      !alternatePolicy ||
      listUnenforceableSettings({ ...alternatePolicy, remoteControl: false }, capabilities).length === 0
    );
  }

  async function respondToCrossing(
    response: DetectedCrossing["response"],
    isPolicyEnforced: boolean,
  ): Promise<Crossing["outcome"]> {
    if (response === "alert") return "alerted";
    if (response === "lock") return (await attemptTask(services.deviceControl.lock())) ? "locked" : "lockFailed";
    if (!isPolicyEnforced) return "policyFailed";
    if (response === "liftPolicy") return "policyLifted";
    if (response === "withdrawPolicy") return "policyWithdrawn";
    return canEnforceAlternate() ? "policyApplied" : "policyFailed";
  }

  async function reconcileState(): Promise<void> {
    await removeObsoleteState();
    const isPolicyEnforced = await attemptTask(enforceDuePolicy());
    for (const { response, ...crossing } of store.getState().unhandledCrossings) {
      await queueCrossing({ ...crossing, outcome: await respondToCrossing(response, isPolicyEnforced) });
      await store.save({ unhandledCrossings: store.getState().unhandledCrossings.slice(1) });
    }
  }

  function chooseResponse(geofence: Geofence, direction: Crossing["direction"]): DetectedCrossing["response"] | null {
    if (direction === geofence.trigger) return geofence.action;
    return store.getState().triggeredIds.includes(geofence.id) ? "liftPolicy" : null;
  }

  async function evaluateFix(fix: LocationFix): Promise<void> {
    const presences: MonitorState["presences"] = {};
    const triggeredIds = new Set(store.getState().triggeredIds);
    const unhandledCrossings = [...store.getState().unhandledCrossings];
    for (const geofence of listGeofences()) {
      const presence = advancePresence(getPresence(geofence), geofence, fix);
      presences[getAreaKey(geofence)] = presence;
      const direction = findCrossingDirection(getPresence(geofence), presence);
      const response = direction && chooseResponse(geofence, direction);
      if (!direction || !response) continue;
      if (response === "altPolicy") triggeredIds.add(geofence.id);
      if (response === "liftPolicy") triggeredIds.delete(geofence.id);
      unhandledCrossings.push(createCrossing(geofence, direction, response));
    }
    await store.save({ presences, triggeredIds: [...triggeredIds], unhandledCrossings });
    await reconcileState();
  }

  return {
    evaluateFix,
    reconcileState,
    needsFix: () => listGeofences().map(getPresence).some(isAwaitingFix),
    getActiveGeofenceId() {
      const geofence = findEnforcingGeofence();
      const { alternatePolicy } = agentStore.getState();
      return geofence && alternatePolicy?.id === geofence.altPolicyId ? geofence.id : null;
    },
  };
}
