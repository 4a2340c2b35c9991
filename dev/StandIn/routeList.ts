import type { Route } from "./route.ts";
import { accountRoutes } from "./Routes/account.ts";
import { adminRoutes } from "./Routes/admins.ts";
import { agentRoutes } from "./Routes/agent.ts";
import { appRoutes } from "./Routes/apps.ts";
import { auditRoutes } from "./Routes/audit.ts";
import { bulkActionRoutes } from "./Routes/bulkActions.ts";
import { commandRoutes } from "./Routes/commands.ts";
import { deviceRoutes } from "./Routes/devices.ts";
import { enrollmentTokenRoutes } from "./Routes/enrollmentTokens.ts";
import { fileRoutes } from "./Routes/files.ts";
import { groupRoutes } from "./Routes/groups.ts";
import { kioskRoutes } from "./Routes/kiosk.ts";
import { locationRoutes } from "./Routes/locations.ts";
import { policyRoutes } from "./Routes/policies.ts";
import { sessionRoutes } from "./Routes/sessions.ts";

/** The first route that matches a request answers it. */
export const routes: Route[] = [
  ...accountRoutes,
  ...adminRoutes,
  ...agentRoutes,
  ...appRoutes,
  ...auditRoutes,
  ...bulkActionRoutes,
  ...commandRoutes,
  ...deviceRoutes,
  ...enrollmentTokenRoutes,
  ...fileRoutes,
  ...groupRoutes,
  ...locationRoutes,
  ...kioskRoutes,
  ...policyRoutes,
  ...sessionRoutes,
];
