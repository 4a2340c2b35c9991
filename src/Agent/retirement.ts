import type { AgentFeature } from "./AgentFeature.ts";
import { UNENROLLED_STATE } from "./agentState.ts";
import { logFailure } from "./errors.ts";
import type { PolicyEnforcement } from "./Policies/policyEnforcement.ts";
import type { Runtime } from "./runtime.ts";

/** Returns whether it succeeded. Some vendors' builds refuse, which must not keep the device enrolled. */
async function releaseAdministration({ services: { deviceControl } }: Runtime): Promise<boolean> {
  try {
    await deviceControl.releaseAdministration();
    return true;
  } catch (error) {
    logFailure(error);
    return false;
  }
}

/** Undoes management. Every step is idempotent and `isRetiring` is cleared last, so this resumes after any failure. */
export async function completeRetirement(
  runtime: Runtime,
  features: AgentFeature[],
  policies: PolicyEnforcement,
): Promise<void> {
  const { services, store } = runtime;
  // Without its privileges the agent could never lift a restriction that is left, so a failure here stops the release.
  await policies.liftPolicy();
  for (const feature of features) await feature.onUnenroll?.();
  const isReleased = await releaseAdministration(runtime);

  await services.deviceControl.clearProvisioningExtras();
  await runtime.clearFeatureStores();
  await runtime.journalStore.clear();
  await runtime.secrets.clear();
  await services.pushChannel.unregister();
  await store.save({
    ...UNENROLLED_STATE,
    retiredBy: store.getState().enrollment?.organizationName ?? null,
    isReleasePending: !isReleased,
    syncError: null,
  });
}

export async function retryPendingRelease(runtime: Runtime): Promise<void> {
  if (!runtime.store.getState().isReleasePending) return;
  if (await releaseAdministration(runtime)) await runtime.store.save({ isReleasePending: false });
}
