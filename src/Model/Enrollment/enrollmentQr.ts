import { ENROLLMENT_CODE_LENGTH } from "./enrollmentCode.ts";
import { parseServerAddress } from "../serverAddress.ts";

export type EnrollmentQr = { serverUrl: string; code: string };

export type EnrollmentQrResult = ({ isValid: true } & EnrollmentQr) | { isValid: false; message: string };

const QR_PREFIX = "tetherline://enroll?";
const CODE_PATTERN = new RegExp(`^[0-9A-Z]{${ENROLLMENT_CODE_LENGTH}}$`, "i");
const PROVISIONING_KEY_PREFIX = "android.app.extra.PROVISIONING_";

export function encodeEnrollmentQr({ serverUrl, code }: EnrollmentQr): string {
  return `${QR_PREFIX}server=${encodeURIComponent(serverUrl)}&code=${code}`;
}

/** Reads scanned text. Its server address passes the same rules as a typed one. */
export function parseEnrollmentQr(scannedText: string): EnrollmentQrResult {
  const text = scannedText.trim();
  if (text.includes(PROVISIONING_KEY_PREFIX)) {
    return { isValid: false, message: "This code is for a factory-reset device. Ask for the one for a device in use." };
  }
  const parameters = new URLSearchParams(text.startsWith(QR_PREFIX) ? text.slice(QR_PREFIX.length) : "");
  const server = parameters.get("server");
  const code = parameters.get("code");
  if (!server || !code || !CODE_PATTERN.test(code)) {
    return { isValid: false, message: "This isn’t a Tetherline enrollment token." };
  }
  const address = parseServerAddress(server);
  return address.isValid ? { ...address, code } : address;
}
