import { createEnrollmentToken } from "../fixtures.ts";
import { createPage, defineRoute, findById } from "../route.ts";

export const enrollmentTokenRoutes = [
  defineRoute("post", "/enrollment-tokens", ({ standIn: { state }, body }) => {
    const policy = findById(state.policies, body.policyId);
    const group = body.groupId ? findById(state.groups, body.groupId) : null;
    const token = createEnrollmentToken({
      policyId: policy.id,
      policyName: policy.name,
      policyVersion: policy.version,
      groupId: group?.id ?? null,
      groupName: group?.name ?? null,
    });
    state.enrollmentTokens.unshift(token);
    return {
      ...token,
      code: `7K4MQ9${String(state.enrollmentTokens.length).padStart(2, "0")}`,
      provisioningQrPayload: state.provisioningQrPayload,
      deviceAdminComponent: "com.example.agent/com.example.agent.AdminReceiver",
    };
  }),
  defineRoute("get", "/enrollment-tokens", ({ standIn, query }) => {
    const openTokens = standIn.state.enrollmentTokens.filter((token) => token.state === "open");
    return createPage(openTokens, query);
  }),
  defineRoute("get", "/enrollment-tokens/{id}", ({ standIn, params }) =>
    findById(standIn.state.enrollmentTokens, params.id),
  ),
  defineRoute("post", "/enrollment-tokens/{id}/revoke", ({ standIn, params }) => {
    findById(standIn.state.enrollmentTokens, params.id).state = "revoked";
  }),
];
