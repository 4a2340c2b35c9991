import { constraints } from "../Api/constraints.ts";
import { normalizeTypedText } from "./Text/typedText.ts";

export type ServerAddressResult = { isValid: true; serverUrl: string } | { isValid: false; message: string };

const MAX_URL_LENGTH = constraints.EnrollmentTokenRequest.serverUrl.maxLength;
const SCHEME_PATTERN = /^([a-z][a-z\d+.-]*):\/\//i;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const HOST_PATTERN = /^(\[[\da-f:.]+\]|[^.,;]+(\.[^.,;]+)*\.?)$/;

function rejectAddress(message: string): ServerAddressResult {
  return { isValid: false, message };
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/**
 * Converts typed text to a base URL without a trailing slash. A missing scheme means https, except for a loopback
 * host, which is the only kind that may use http.
 */
export function parseServerAddress(input: string): ServerAddressResult {
  const text = normalizeTypedText(input).trim();
  if (text === "") return rejectAddress("Enter your server’s address.");
  if (/\s/.test(text)) return rejectAddress("A server address has no spaces.");

  const typedScheme = SCHEME_PATTERN.exec(text)?.[1]?.toLowerCase();
  if (typedScheme !== undefined && typedScheme !== "https" && typedScheme !== "http") {
    return rejectAddress("The address must start with https://");
  }
  const url = parseUrl(typedScheme ? text : `https://${text}`);
  if (!url || !HOST_PATTERN.test(url.hostname) || /^https?$/.test(url.hostname)) {
    return rejectAddress("That isn’t a valid address. It looks like mdm.example.com or mdm.example.com:8443.");
  }
  if (url.username || url.password) return rejectAddress("Enter the server’s address, without a name and @.");

  const isLoopback = LOOPBACK_HOST_PATTERN.test(url.hostname);
  if (typedScheme === "http" && !isLoopback) {
    return rejectAddress("http:// isn’t encrypted. Use the server’s https:// address.");
  }
  const scheme = typedScheme ?? (isLoopback ? "http" : "https");
  const serverUrl = `${scheme}://${url.host}${url.pathname.replace(/\/+$/, "")}`;
  if (serverUrl.length > MAX_URL_LENGTH) return rejectAddress(`An address has at most ${MAX_URL_LENGTH} characters.`);
  return { isValid: true, serverUrl };
}

/** Returns the message for an invalid address, or null. */
export function validateServerAddress(input: string): string | null {
  const result = parseServerAddress(input);
  return result.isValid ? null : result.message;
}

/** The shortest text that `parseServerAddress` converts back to `serverUrl`. */
export function formatServerAddress(serverUrl: string): string {
  const shortText = serverUrl.replace(SCHEME_PATTERN, "");
  const result = parseServerAddress(shortText);
  return result.isValid && result.serverUrl === serverUrl ? shortText : serverUrl;
}

/** Whether `serverUrl` names the device itself, so that no other device can reach the server there. */
export function isLoopbackUrl(serverUrl: string): boolean {
  return LOOPBACK_HOST_PATTERN.test(parseUrl(serverUrl)?.hostname ?? "");
}
