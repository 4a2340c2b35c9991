import { z } from "zod";

/** Every error that the API returns: its stable code, HTTP status and title. */
const PROBLEM_TYPES = {
  invalid_request: [400, "The request is not valid"],
  malformed_json: [400, "The request body is not valid JSON"],
  unauthorized: [401, "The bearer token is missing, unknown or expired"],
  organization_required: [403, "The user belongs to no organization"],
  owner_required: [403, "Only the organization's owner can do this"],
  not_found: [404, "The resource does not exist"],
  conflict: [409, "A concurrent change removed something that the request refers to"],
  name_taken: [409, "The name is already in use"],
  payload_too_large: [413, "The request body is too large"],
  rate_limited: [429, "Too many requests"],
  internal_error: [500, "The server failed"],
  service_unavailable: [503, "The database is unavailable"],

  code_incorrect: [400, "The sign-in code is incorrect"],
  code_expired: [400, "The sign-in code has expired"],
  code_attempts_exceeded: [429, "The sign-in code was tried too many times"],
  mail_unavailable: [503, "The e-mail could not be sent"],
  already_administrator: [409, "The address belongs to an administrator of this organization"],
  owner_not_removable: [409, "The owner cannot be removed"],
  already_member: [409, "The user already belongs to an organization"],

  token_invalid: [400, "Token invalid or expired"],
  token_already_used: [409, "The enrollment token has been used"],
  device_secret_in_use: [409, "deviceSecret belongs to another enrollment"],

  device_retired: [410, "The device is retired"],
  device_wiped: [409, "The device is wiped"],
  device_superseded: [409, "The device enrolled again under a newer record"],
  device_pending: [409, "The device has not checked in yet"],
  wipe_in_progress: [409, "A wipe is open for the device"],
  needs_device_admin: [409, "The device lacks the deviceAdmin capability"],
  needs_device_owner: [409, "The device lacks the deviceOwner capability"],
  needs_all_files: [409, "The device lacks the allFiles capability"],
  needs_location: [409, "The device lacks the location capability"],
  needs_accessibility: [409, "The device lacks the accessibility capability"],
  location_reporting_off: [409, "The device's policy has location reporting off"],
  remote_control_off_for_organization: [409, "The organization does not allow remote control"],
  remote_control_off_in_policy: [409, "The device's policy does not allow remote control"],

  command_id_in_use: [409, "id belongs to a different command"],
  command_started: [409, "The device has started the command"],
  command_finished: [409, "The command has finished"],

  file_too_large: [413, "The file exceeds the size limit"],
  checksum_mismatch: [400, "The received bytes do not match sizeBytes and sha256"],
  file_expired: [404, "The stored file has expired or does not exist"],
  download_in_progress: [409, "An open download needs a file that the command would remove"],
  file_store_full: [507, "The file store has no space left"],

  apk_invalid: [400, "The file is not an APK with a readable manifest"],
  package_mismatch: [400, "packageName differs from the APK's package"],
  package_in_catalog: [409, "The catalog already has the package"],
  version_not_newer: [409, "versionCode is not greater than the catalog's"],
  app_not_installed: [409, "The package is not in the device's inventory"],
  app_not_managed: [409, "The package was not installed from the catalog"],

  session_in_progress: [409, "The device already has an open remote session"],
  session_not_active: [409, "The remote session has not been allowed or has ended"],
  input_expired: [409, "The input arrived too long after viewedAt"],

  policy_version_conflict: [409, "The policy has a newer version than the one edited"],
  policy_in_use: [409, "The policy is in use"],
} as const satisfies Record<string, [number, string]>;

export type ProblemCode = keyof typeof PROBLEM_TYPES;

const problemCodeSchema = z.enum(Object.keys(PROBLEM_TYPES) as ProblemCode[]).meta({ id: "ProblemCode" });

const fieldErrorSchema = z.object({ field: z.string(), message: z.string() }).meta({ id: "FieldError" });

export const problemSchema = z
  .object({
    status: z.int(),
    code: problemCodeSchema,
    title: z.string(),
    detail: z.string().optional(),
    errors: z.array(fieldErrorSchema).optional(),
    retryAfterSec: z.int().optional(),
  })
  .meta({ id: "Problem", description: "RFC 9457 problem details" });

type ProblemBody = z.output<typeof problemSchema>;

/** Thrown to answer a request with problem details. */
export class Problem extends Error {
  readonly body: ProblemBody;

  constructor(code: ProblemCode, extensions: Pick<ProblemBody, "detail" | "errors" | "retryAfterSec"> = {}) {
    const [status, title] = PROBLEM_TYPES[code];
    super(extensions.detail ?? title);
    this.body = { status, code, title, ...extensions };
  }
}

/** For Kysely's `executeTakeFirstOrThrow`. */
export function createNotFoundProblem(): Problem {
  return new Problem("not_found");
}

export function createValidationProblem(errors: z.output<typeof fieldErrorSchema>[]): Problem {
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join("; ");
  return new Problem("invalid_request", { detail, errors });
}
