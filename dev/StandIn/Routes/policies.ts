import { randomUUID } from "node:crypto";
import type { PolicyDetail, PolicyInput } from "../../../src/Api/policies.ts";
import { toPolicyInput } from "../../../src/Model/Policies/policyDraft.ts";
import { ADMIN_EMAIL, createPolicy } from "../fixtures.ts";
import { createPage, createProblem, defineRoute, findById } from "../route.ts";
import type { StandIn } from "../standIn.ts";

/** Stores `changes` as the next version of a policy, without sending an event. */
export function storePolicyVersion(
  standIn: StandIn,
  policyId: string,
  { kioskExitPinHash, ...changes }: Partial<PolicyInput>,
  authorEmail = ADMIN_EMAIL,
): PolicyDetail {
  const policy = findById(standIn.state.policies, policyId);
  const isPinChanged = Boolean(kioskExitPinHash);
  Object.assign(policy, changes, {
    version: policy.version + 1,
    hasKioskExitPin: policy.hasKioskExitPin || isPinChanged,
  });
  standIn.state.policyVersions.unshift({
    policyId,
    version: policy.version,
    settings: toPolicyInput(policy),
    isPinChanged,
    authorEmail,
    createdAt: standIn.getTimestamp(),
  });
  return policy;
}

export const policyRoutes = [
  defineRoute("get", "/policies", ({ standIn, query }) => createPage(standIn.state.policies, query)),
  defineRoute("get", "/policies/{id}", ({ standIn, params }) => findById(standIn.state.policies, params.id)),
  defineRoute("post", "/policies", ({ standIn, body }) => {
    const policy = createPolicy({ version: 0 });
    standIn.state.policies.push(policy);
    return storePolicyVersion(standIn, policy.id, body);
  }),
  defineRoute("put", "/policies/{id}", ({ standIn, params, body: { version, ...changes } }) => {
    if (findById(standIn.state.policies, params.id).version !== version)
      throw createProblem(409, "policy_version_conflict");
    return storePolicyVersion(standIn, params.id, changes);
  }),
  defineRoute("post", "/policies/{id}/duplicate", ({ standIn, params, body }) => {
    const copy = { ...findById(standIn.state.policies, params.id), ...body, id: randomUUID(), version: 1 };
    standIn.state.policies.push(copy);
    return copy;
  }),
  defineRoute("delete", "/policies/{id}", ({ standIn: { state }, params }) => {
    state.policies = state.policies.filter(({ id }) => id !== params.id);
  }),
  defineRoute("get", "/policies/{id}/versions", ({ standIn, params, query }) => {
    const versions = standIn.state.policyVersions.filter(({ policyId }) => policyId === params.id);
    return createPage(versions, query);
  }),
  defineRoute("get", "/policies/{id}/devices", ({ standIn, query }) => {
    const devices = standIn.state.rolloutDevices.filter(({ rolloutState }) => rolloutState === query.state);
    return createPage(devices, query);
  }),
];
