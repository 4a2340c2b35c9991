import type { AgentFeature, FeatureContext } from "./AgentFeature.ts";
import { createAppManagement } from "./Apps/appManagement.ts";
import { createOwnAudit } from "./Audit/ownAudit.ts";
import { createDeviceActions } from "./Commands/deviceActions.ts";
import { createFileManagement } from "./Files/fileManagement.ts";
import { createKioskMode } from "./Kiosk/kioskMode.ts";
import { createLocationTracking } from "./Location/locationTracking.ts";
import { createRestrictions } from "./Policies/restrictions.ts";
import { createRemoteSessions } from "./Sessions/remoteSessions.ts";

/** Policies are enforced in this order and lifted in reverse. A feature may return more members for its screens. */
const FEATURE_FACTORIES = {
  apps: createAppManagement,
  audit: createOwnAudit,
  deviceActions: createDeviceActions,
  files: createFileManagement,
  kiosk: createKioskMode,
  location: createLocationTracking,
  remoteSessions: createRemoteSessions,
  restrictions: createRestrictions,
} satisfies Record<string, (context: FeatureContext) => AgentFeature>;

export type AgentFeatures = { [Name in keyof typeof FEATURE_FACTORIES]: ReturnType<(typeof FEATURE_FACTORIES)[Name]> };

export function createFeatures(context: FeatureContext): AgentFeatures {
  const entries = Object.entries(FEATURE_FACTORIES).map(([name, createFeature]) => [name, createFeature(context)]);
  return Object.fromEntries(entries) as AgentFeatures;
}
