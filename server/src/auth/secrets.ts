import { hash } from "node:crypto";

/** The only form in which the database holds a code, bearer token or device secret. */
export function hashSecret(secret: string): string {
  return hash("sha256", secret);
}
