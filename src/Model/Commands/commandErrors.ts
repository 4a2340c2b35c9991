import type { Command, CommandErrorCode } from "../../Api/types.ts";
import { MAX_FILE_SIZE_TEXT } from "../Files/fileSize.ts";

const COMMAND_ERRORS: Record<CommandErrorCode, string> = {
  unsupported_command: "Tetherline on the device is too old for this. Update it there.",
  interrupted: "The device stopped or restarted before it finished.",
  timeout: "The device took too long.",
  network_error: "The device lost its connection.",
  platform_error: "Android refused the request.",
  needs_device_admin: "Device administration is off on the device.",
  needs_device_owner: "This needs a fully managed device.",
  needs_all_files: "All-files access is off on the device.",
  needs_location: "Location access is off on the device.",
  needs_accessibility: "The accessibility service is off on the device.",
  location_reporting_off: "Location reporting is off in the policy that the device has.",
  location_unavailable: "The device could not find its location. It may be indoors, or have Location turned off.",
  call_in_progress: "The device is on a call. Try again when it ends.",
  path_not_accessible: "Path not accessible",
  path_not_found: "It is no longer on the device. Someone moved or deleted it.",
  storage_root_protected: "The storage itself can’t be deleted or renamed.",
  name_conflict: "That name is already in use on the device.",
  name_invalid: "The name has a character that Android doesn’t allow.",
  name_too_long: "The name is too long for Android.",
  storage_full: "Not enough storage on the device.",
  file_too_large: `The file is larger than the ${MAX_FILE_SIZE_TEXT} limit.`,
  checksum_mismatch: "The file was damaged on its way and was discarded.",
  file_store_full: "The server has no space left for files.",
  app_downgrade: "The device has a newer version, and Android doesn’t install an older one over it.",
  app_signature_mismatch: "It is signed with a different key than the app on the device, so Android won’t replace it.",
  app_incompatible: "This app doesn’t run on the device’s model or Android version.",
  app_invalid: "Android found the installer file damaged, unsigned or incomplete.",
  app_blocked: "Play Protect or a restriction on the device blocked it.",
  app_not_installed: "The app isn’t on the device.",
  app_not_managed: "The device user installed this copy of the app, so it was left in place.",
  app_config_invalid: "The app doesn’t accept one of the values.",
  installer_timeout: "Android’s installer didn’t answer.",
  store_unavailable: "The device has no app store.",
  user_declined: "The device user declined.",
  user_timeout: "The device user didn’t confirm within 10 minutes.",
};

/** Says why a command failed. A newer server may send a code that this app does not know. */
export function describeCommandError(command: Pick<Command, "errorCode">): string {
  return (command.errorCode && COMMAND_ERRORS[command.errorCode]) ?? "The device could not do this.";
}

/** For a command that failed or expired. */
export function describeCommandFailure(command: Pick<Command, "state" | "errorCode">): string {
  return command.state === "expired" ? "The device did not answer in time." : describeCommandError(command);
}
