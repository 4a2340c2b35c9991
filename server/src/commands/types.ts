import { z } from "zod";

export const commandTypeSchema = z
  .enum([
    "lock",
    "ring",
    "reboot",
    "wipe",
    "applyPolicy",
    "listDir",
    "mkdir",
    "upload",
    "download",
    "delete",
    "rename",
    "installApp",
    "uninstallApp",
    "setAppConfig",
    "locate",
    "startSession",
  ])
  .meta({ id: "CommandType" });

export const commandStateSchema = z
  .enum(["queued", "delivered", "running", "succeeded", "failed", "expired", "cancelled"])
  .meta({ id: "CommandState" });

/** Why a command failed on the device. */
export const commandErrorCodeSchema = z
  .enum([
    "unsupported_command",
    "interrupted",
    "timeout",
    "network_error",
    "platform_error",
    "needs_device_admin",
    "needs_device_owner",
    "needs_all_files",
    "needs_location",
    "needs_accessibility",
    "call_in_progress",
    "location_reporting_off",
    "location_unavailable",
    "path_not_accessible",
    "path_not_found",
    "storage_root_protected",
    "name_conflict",
    "name_invalid",
    "name_too_long",
    "storage_full",
    "file_too_large",
    "checksum_mismatch",
    "file_store_full",
    "app_downgrade",
    "app_signature_mismatch",
    "app_incompatible",
    "app_invalid",
    "app_blocked",
    "app_not_installed",
    "app_not_managed",
    "app_config_invalid",
    "installer_timeout",
    "store_unavailable",
    "user_declined",
    "user_timeout",
  ])
  .meta({ id: "CommandErrorCode" });

export const commandProgressSchema = z
  .object({
    phase: z.enum(["transferring", "installing", "waitingForUser"]),
    transferredBytes: z.int().min(0).optional(),
    totalBytes: z.int().min(0).optional(),
  })
  .meta({ id: "CommandProgress" });

export type CommandErrorCode = z.output<typeof commandErrorCodeSchema>;
export type CommandProgress = z.output<typeof commandProgressSchema>;
export type CommandType = z.output<typeof commandTypeSchema>;
