import { createPage, defineRoute } from "../route.ts";

export const policyRoutes = [
  defineRoute("get", "/policies", ({ standIn, query }) => createPage(standIn.state.policies, query)),
];
