import type { CommandErrorCode } from "../Api/types.ts";

/** A refusal or failure of the device, with a code that the console can explain. */
export class DeviceError extends Error {
  readonly code: CommandErrorCode;

  constructor(code: CommandErrorCode, message: string) {
    super(message);
    this.name = "DeviceError";
    this.code = code;
  }
}
