import { z } from "zod";
import { createTextSchema } from "../http/validation.ts";

export const groupInputSchema = z.object({ name: createTextSchema(1, 60) }).meta({ id: "GroupInput" });

export const groupSchema = z.object({ id: z.uuid(), name: z.string() }).meta({ id: "Group" });

export const groupSummarySchema = z.object({ ...groupSchema.shape, deviceCount: z.int() }).meta({ id: "GroupSummary" });

export type Group = z.output<typeof groupSchema>;
export type GroupSummary = z.output<typeof groupSummarySchema>;
