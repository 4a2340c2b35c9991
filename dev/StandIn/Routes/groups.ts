import { createGroup } from "../fixtures.ts";
import { createPage, defineRoute, findById } from "../route.ts";

export const groupRoutes = [
  defineRoute("get", "/groups", ({ standIn, query }) => createPage(standIn.state.groups, query)),
  defineRoute("post", "/groups", ({ standIn, body }) => {
    const group = createGroup(body);
    standIn.state.groups.push(group);
    return group;
  }),
  defineRoute("patch", "/groups/{id}", ({ standIn, params, body }) =>
    Object.assign(findById(standIn.state.groups, params.id), body),
  ),
  defineRoute("delete", "/groups/{id}", ({ standIn: { state }, params }) => {
    state.groups = state.groups.filter(({ id }) => id !== params.id);
  }),
];
