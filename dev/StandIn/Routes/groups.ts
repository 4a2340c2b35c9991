import { createGroup } from "../fixtures.ts";
import { createPage, defineRoute } from "../route.ts";

export const groupRoutes = [
  defineRoute("get", "/groups", ({ standIn, query }) => createPage(standIn.state.groups, query)),
  defineRoute("post", "/groups", ({ standIn, body }) => {
    const group = createGroup(body);
    standIn.state.groups.push(group);
    return group;
  }),
];
