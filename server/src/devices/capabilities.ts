import { z } from "zod";

export const capabilitySchema = z
  .enum(["notifications", "location", "allFiles", "accessibility", "deviceAdmin", "deviceOwner"])
  .meta({ id: "Capability" });

export type Capability = z.output<typeof capabilitySchema>;

export const violationSchema = z
  .enum(["passcode", "patch", "policy", ...capabilitySchema.options.map((name) => `capability:${name}` as const)])
  .meta({ id: "Violation" });

export type Violation = z.output<typeof violationSchema>;
