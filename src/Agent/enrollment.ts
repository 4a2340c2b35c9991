import { createApiClient, readData } from "../Api/client.ts";
import { normalizeEnrollmentCode } from "../Model/Enrollment/enrollmentCode.ts";
import { parseServerAddress } from "../Model/serverAddress.ts";
import { convertToError, isPermanentRefusal } from "./errors.ts";
import type { Runtime } from "./runtime.ts";

const DEVICE_SECRET_BYTE_COUNT = 32;

export type EnrollmentTarget = { serverUrl: string; code: string };

/**
 * The server answers a repeated request with the same device, so a retry must present the same secret. Any other
 * attempt gets a new one: the earlier secret may already belong to a device, or be known to another server.
 */
async function prepareSecret({ services, secrets }: Runtime, { serverUrl, code }: EnrollmentTarget): Promise<string> {
  const { pendingEnrollment } = secrets.getState();
  const isRetry = pendingEnrollment?.serverUrl === serverUrl && pendingEnrollment.code === code;
  const deviceSecret = isRetry
    ? pendingEnrollment.deviceSecret
    : services.cryptography.createRandomHex(DEVICE_SECRET_BYTE_COUNT);
  await secrets.save({ pendingEnrollment: { serverUrl, code, deviceSecret } });
  return deviceSecret;
}

function assertEnrollmentAllowed({ store }: Runtime, serverUrl: string): void {
  const { enrollment, isCredentialRejected } = store.getState();
  if (!enrollment) return;
  if (!isCredentialRejected) throw new Error("The device is already enrolled.");
  // Otherwise anyone could escape the policy by enrolling with a server of their own and retiring the device there.
  if (serverUrl !== enrollment.serverUrl) throw new Error(`serverUrl must be ${enrollment.serverUrl}.`);
}

/** Enrolls the device and stores its credential. A policy that is in force stays until the server sends another. */
export async function enrollDevice(runtime: Runtime, target: EnrollmentTarget): Promise<void> {
  const { services, store, secrets } = runtime;
  const { serverUrl } = target;
  const code = normalizeEnrollmentCode(target.code);
  assertEnrollmentAllowed(runtime, serverUrl);
  store.setState({ isEnrolling: true });
  try {
    const deviceSecret = await prepareSecret(runtime, { serverUrl, code });
    const identity = await services.deviceControl.readIdentity();
    const { osVersion } = await services.deviceControl.readState();
    const body = { ...identity, osVersion, code, deviceSecret };
    const enrollment = await readData(createApiClient({ serverUrl, services }).POST("/enroll", { body }));

    // Until the last write, a restart leaves what a retry of the same code needs.
    await secrets.save({ credential: { serverUrl, deviceSecret } });
    await store.save({
      enrollment: { ...enrollment, serverUrl },
      isCredentialRejected: false,
      isReleasePending: false,
      retiredBy: null,
      provisioningError: null,
      syncError: null,
    });
    await secrets.save({ pendingEnrollment: null });
  } finally {
    store.setState({ isEnrolling: false });
  }
}

/** Enrolls with the data that device-owner provisioning left, if any. Rejects only on a retryable error. */
export async function enrollFromProvisioning(
  { services: { deviceControl }, store }: Runtime,
  enroll: (target: EnrollmentTarget) => Promise<void>,
): Promise<void> {
  const extras = await deviceControl.readProvisioningExtras();
  if (!extras) return;
  const address = parseServerAddress(extras.serverUrl);
  try {
    if (address.isValid) await enroll({ serverUrl: address.serverUrl, code: extras.code });
    else store.setState({ provisioningError: new Error(address.message) });
  } catch (error) {
    store.setState({ provisioningError: convertToError(error) });
    if (!isPermanentRefusal(error)) throw error;
  }
  await deviceControl.clearProvisioningExtras();
}
