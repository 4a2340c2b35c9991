import type { CommandErrorCode } from "../../Api/types.ts";
import { DeviceError } from "../DeviceError.ts";

/** `DeviceException.kt` puts this before a `CommandErrorCode`. */
const CODE_PREFIX = "DEVICE:";
/** Expo Modules puts the name of the function and this separator before the message of a Kotlin exception. */
const CAUSE_SEPARATOR = "→ Caused by: ";

/** Runs `call`, which uses a module of `modules/device-agent`, and turns any failure into a `DeviceError`. */
export async function callNative<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    throw new DeviceError(readErrorCode(error), readRootMessage(error));
  }
}

function readErrorCode(error: unknown): CommandErrorCode {
  const code = error instanceof Error && "code" in error ? String(error.code) : "";
  return code.startsWith(CODE_PREFIX) ? (code.slice(CODE_PREFIX.length) as CommandErrorCode) : "platform_error";
}

function readRootMessage(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return message.split(CAUSE_SEPARATOR).at(-1) ?? message;
}
