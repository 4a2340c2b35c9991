import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/validation.ts";
import { deletePolicy, findDeletionBlocker } from "./deletion.ts";
import { convertToPolicy, getPolicy, listPolicies } from "./queries.ts";
import { countMissingCapabilities, countRollout, listRolloutDevices } from "./rolloutStatus.ts";
import { createPolicy, duplicatePolicy, updatePolicy } from "./saving.ts";
import {
  policyInputSchema,
  policySchema,
  policySettingsSchema,
  policyUpdateSchema,
  policyVersionSchema,
} from "./schemas.ts";
import { policyDetailSchema, policySummarySchema, rolloutDeviceSchema, rolloutStateSchema } from "./statusSchemas.ts";
import { listPolicyVersions } from "./versions.ts";

const getPolicies = defineRoute({
  method: "get",
  path: "/policies",
  operationId: "listPolicies",
  summary: "Lists the policies by name, with the progress of each rollout",
  access: "admin",
  query: pageQuerySchema,
  result: createPageSchema(policySummarySchema),
  async handle({ scope, admin, query }) {
    const { items, nextCursor } = await listPolicies(scope, admin.orgId, query);
    const summaries = items.map(async (policy) => ({
      ...convertToPolicy(policy),
      rollout: await countRollout(scope, policy),
    }));
    return { items: await Promise.all(summaries), nextCursor };
  },
});

const getPolicyDetail = defineRoute({
  method: "get",
  path: "/policies/:id",
  operationId: "getPolicy",
  summary: "Returns a policy with its rollout and what its devices cannot enforce",
  access: "admin",
  params: idParamsSchema,
  result: policyDetailSchema,
  async handle({ scope, admin, params }) {
    const policy = await getPolicy(scope, admin.orgId, params.id);
    const [rollout, missingCapabilityCounts, deletionBlocker] = await Promise.all([
      countRollout(scope, policy),
      countMissingCapabilities(scope, policy),
      findDeletionBlocker(scope, policy),
    ]);
    return { ...convertToPolicy(policy), rollout, missingCapabilityCounts, deletionBlocker };
  },
});

const postPolicy = defineRoute({
  method: "post",
  path: "/policies",
  operationId: "createPolicy",
  summary: "Creates a policy",
  access: "admin",
  body: policyInputSchema,
  result: policySchema,
  handle: async ({ scope, admin, body }) => convertToPolicy(await createPolicy(scope, admin, body)),
});

const putPolicy = defineRoute({
  method: "put",
  path: "/policies/:id",
  operationId: "updatePolicy",
  summary: "Saves the next version of a policy and sends it to the assigned devices",
  access: "admin",
  params: idParamsSchema,
  body: policyUpdateSchema,
  result: policySchema,
  handle: async ({ scope, admin, params, body }) => convertToPolicy(await updatePolicy(scope, admin, params.id, body)),
});

const postDuplicate = defineRoute({
  method: "post",
  path: "/policies/:id/duplicate",
  operationId: "duplicatePolicy",
  summary: "Creates a policy with another's settings and kiosk PIN",
  access: "admin",
  params: idParamsSchema,
  body: z.object({ name: policySettingsSchema.shape.name }),
  result: policySchema,
  handle: async ({ scope, admin, params, body }) =>
    convertToPolicy(await duplicatePolicy(scope, admin, params.id, body.name)),
});

const removePolicy = defineRoute({
  method: "delete",
  path: "/policies/:id",
  operationId: "deletePolicy",
  summary: "Deletes a policy that is not in use",
  access: "admin",
  params: idParamsSchema,
  handle: ({ scope, admin, params }) => deletePolicy(scope, admin, params.id),
});

const getVersions = defineRoute({
  method: "get",
  path: "/policies/:id/versions",
  operationId: "listPolicyVersions",
  summary: "Lists a policy's versions, newest first",
  access: "admin",
  params: idParamsSchema,
  query: pageQuerySchema,
  result: createPageSchema(policyVersionSchema),
  handle: async ({ scope, admin, params, query }) =>
    listPolicyVersions(scope, await getPolicy(scope, admin.orgId, params.id), query),
});

const getRolloutDevices = defineRoute({
  method: "get",
  path: "/policies/:id/devices",
  operationId: "listRolloutDevices",
  summary: "Lists the assigned devices in one rollout state, with the reason of a failure",
  access: "admin",
  params: idParamsSchema,
  query: pageQuerySchema.extend({ state: rolloutStateSchema }),
  result: createPageSchema(rolloutDeviceSchema),
  handle: async ({ scope, admin, params, query }) =>
    listRolloutDevices(scope, await getPolicy(scope, admin.orgId, params.id), query),
});

export const policyRoutes = [
  getPolicies,
  getPolicyDetail,
  postPolicy,
  putPolicy,
  postDuplicate,
  removePolicy,
  getVersions,
  getRolloutDevices,
];
