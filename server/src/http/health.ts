import { sql } from "kysely";
import { z } from "zod";
import { defineRoute } from "./route.ts";

const getHealth = defineRoute({
  method: "get",
  path: "/health",
  operationId: "getHealth",
  summary: "Answers when the database does",
  access: "public",
  result: z.object({ status: z.literal("ok") }),
  async handle({ scope }) {
    await sql`SELECT 1`.execute(scope.database);
    return { status: "ok" as const };
  },
});

export const healthRoutes = [getHealth];
