import { MAX_FILE_SIZE_TEXT } from "../Model/Files/fileSize.ts";
import { formatDuration } from "../Model/Text/formatTime.ts";
import { MINUTE_MS } from "../Model/timeUnits.ts";
import { ApiError, NetworkError } from "./errors.ts";
import type { Problem, ProblemCode } from "./types.ts";

const UNKNOWN_ERROR_MESSAGE = "Something went wrong. Try again.";

const NETWORK_MESSAGES: Record<NetworkError["reason"], string> = {
  unreachable: "Offline. The server can’t be reached; check your connection.",
  timeout: "The server is taking too long to answer. Try again.",
  unexpectedResponse:
    "Something other than Tetherline answered. The server may be down, or this Wi-Fi needs a sign-in.",
};

const PROBLEM_MESSAGES: Record<ProblemCode, string> = {
  invalid_request: "The server didn’t accept that. Check what you entered.",
  malformed_json: "The request was damaged on its way. Try again.",
  unauthorized: "You were signed out. Sign in again.",
  organization_required: "You aren’t a member of an organization.",
  owner_required: "Only the organization’s owner can do this.",
  not_found: "This no longer exists. Someone may have removed it.",
  conflict: "Someone else changed this at the same time. Check it and try again.",
  name_taken: "That name is already in use.",
  payload_too_large: "That is too large to send.",
  rate_limited: "Too many attempts. Try again later.",
  internal_error: "The server had a problem. Try again.",
  service_unavailable: "The server is unavailable right now. Try again in a moment.",

  code_incorrect: "That code isn’t right. Check the latest e-mail.",
  code_expired: "That code has expired. Send a new one.",
  code_attempts_exceeded: "Too many wrong codes. Send a new one.",
  mail_unavailable: "The server couldn’t send the e-mail. Try again, or ask whoever runs it.",
  already_administrator: "This person is already an administrator.",
  owner_not_removable: "The owner can’t be removed.",
  already_member: "This e-mail address already belongs to an organization.",

  token_invalid: "Token invalid or expired",
  token_already_used: "A device has already used this token.",
  device_secret_in_use: "This device is already enrolled with another token.",

  device_retired: "This device is retired.",
  device_wiped: "This device was wiped.",
  device_superseded: "This device was enrolled again and has a newer record in Devices.",
  device_pending: "This device hasn’t checked in yet.",
  wipe_in_progress: "A wipe is waiting or running on this device.",
  needs_device_admin: "Device administration is off on this device.",
  needs_device_owner: "This works only on a fully managed device.",
  needs_all_files: "All-files access is off on this device.",
  needs_location: "Location access is off on this device.",
  needs_accessibility: "The accessibility service is off on this device.",
  location_reporting_off: "Location reporting is off in this device’s policy.",
  remote_control_off_for_organization: "Remote control is off for your organization.",
  remote_control_off_in_policy: "Remote control is off in this device’s policy.",

  command_id_in_use: "This command clashed with another one. Send it again.",
  command_started: "The device has already started this command.",
  command_finished: "This command has already finished.",

  file_too_large: `The file is larger than the ${MAX_FILE_SIZE_TEXT} limit.`,
  checksum_mismatch: "The file was damaged on its way and was discarded.",
  file_expired: "The server’s copy of this file has expired.",
  download_in_progress: "A download still needs this. Retry when it has finished, or cancel it on the device’s page.",
  file_store_full: "The server has no space left for files. Ask whoever runs it.",

  apk_invalid: "This file isn’t an APK. App bundles (.aab) and split packages (.xapk, .apks) can’t be installed.",
  package_mismatch: "The package name doesn’t match the installer file.",
  package_in_catalog: "This app is already in the catalog. Open it there to publish a newer version.",
  version_not_newer: "The catalog already has this version or a newer one.",
  app_not_installed: "The app is no longer on this device.",
  app_not_managed: "Only apps installed from the catalog can be uninstalled.",

  session_in_progress: "This device is already in a remote session. Try again when it has ended.",
  session_not_active: "The remote session has ended.",
  input_expired: "The connection is too slow, so that wasn’t sent to the device. Try again.",

  policy_version_conflict: "Someone else saved this policy while you were editing it.",
  policy_in_use: "This policy is still in use.",
};

function describeProblem({ code, retryAfterSec }: Problem): string {
  if (code === "rate_limited" && retryAfterSec !== undefined) {
    return `Too many attempts. Try again in ${formatDuration(Math.ceil(retryAfterSec / 60) * MINUTE_MS)}.`;
  }
  // A newer server can send a code that this version of the app does not know.
  return PROBLEM_MESSAGES[code] ?? UNKNOWN_ERROR_MESSAGE;
}

/** Returns the text that a user sees for a failed request. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return describeProblem(error.problem);
  if (error instanceof NetworkError) return NETWORK_MESSAGES[error.reason];
  return UNKNOWN_ERROR_MESSAGE;
}
