import { z } from "zod";
import type { CommandType } from "../commands/types.ts";
import type { AuditAction } from "./actions.ts";

/** The action types by which the audit log is filtered. */
export const auditCategorySchema = z
  .enum(["commands", "devices", "policies", "files", "apps", "remote", "location", "organization"])
  .meta({ id: "AuditCategory" });

type AuditCategory = z.output<typeof auditCategorySchema>;
type ActionPrefix = AuditAction extends `${infer Prefix}.${string}` ? Prefix : never;

const CATEGORIES_BY_PREFIX = {
  admin: "organization",
  app: "apps",
  command: "commands",
  compliance: "policies",
  device: "devices",
  geofence: "location",
  group: "devices",
  kiosk: "policies",
  organization: "organization",
  policy: "policies",
  session: "remote",
  token: "devices",
} as const;

const CATEGORIES_BY_COMMAND: Record<CommandType, AuditCategory> = {
  lock: "commands",
  ring: "commands",
  reboot: "commands",
  wipe: "commands",
  applyPolicy: "policies",
  listDir: "files",
  mkdir: "files",
  upload: "files",
  download: "files",
  delete: "files",
  rename: "files",
  installApp: "apps",
  uninstallApp: "apps",
  setAppConfig: "apps",
  locate: "location",
  startSession: "remote",
};

export function getAuditCategory(action: AuditAction, commandType?: CommandType): AuditCategory {
  return commandType ? CATEGORIES_BY_COMMAND[commandType] : CATEGORIES_BY_PREFIX[action.split(".")[0] as ActionPrefix];
}
