import { defineRoute } from "../route.ts";

export const bulkActionRoutes = [defineRoute("post", "/bulk-actions", ({ standIn }) => standIn.state.bulkOutcome)];
