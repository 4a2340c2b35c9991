import { adminRoutes } from "./admins/routes.ts";
import { agentRoutes } from "./agent/routes.ts";
import { appRoutes } from "./apps/routes.ts";
import { auditRoutes } from "./audit/routes.ts";
import { authRoutes } from "./auth/routes.ts";
import { bulkRoutes } from "./bulk/routes.ts";
import { commandRoutes } from "./commands/routes.ts";
import { deviceRoutes } from "./devices/routes.ts";
import { enrollmentRoutes } from "./enrollment/routes.ts";
import { eventRoutes } from "./events/routes.ts";
import { fileBrowserRoutes } from "./files/browserRoutes.ts";
import { fileStoreRoutes } from "./files/storeRoutes.ts";
import { geofenceRoutes } from "./geofences/routes.ts";
import { groupRoutes } from "./groups/routes.ts";
import { healthRoutes } from "./http/health.ts";
import type { Route } from "./http/route.ts";
import { kioskRoutes } from "./kiosk/routes.ts";
import { locationRoutes } from "./locations/routes.ts";
import { organizationRoutes } from "./organizations/routes.ts";
import { policyRoutes } from "./policies/routes.ts";
import { sessionRoutes } from "./sessions/routes.ts";

/** Express tries routes in order, so the fleet's frequent requests come first. */
export const routes: Route[] = [
  ...agentRoutes,
  ...eventRoutes,
  ...locationRoutes,
  ...sessionRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...organizationRoutes,
  ...adminRoutes,
  ...enrollmentRoutes,
  ...deviceRoutes,
  ...bulkRoutes,
  ...commandRoutes,
  ...fileBrowserRoutes,
  ...fileStoreRoutes,
  ...appRoutes,
  ...policyRoutes,
  ...geofenceRoutes,
  ...kioskRoutes,
  ...groupRoutes,
  ...auditRoutes,
];
