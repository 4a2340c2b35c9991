import type { Capability, CommandErrorCode } from "../../src/Api/types.ts";
import { DeviceError } from "../../src/Services/DeviceError.ts";
import { listCapabilities, type DeviceStore } from "./deviceState.ts";

const REFUSAL_CODES = {
  deviceAdmin: "needs_device_admin",
  deviceOwner: "needs_device_owner",
  allFiles: "needs_all_files",
  location: "needs_location",
  accessibility: "needs_accessibility",
} satisfies Partial<Record<Capability, CommandErrorCode>>;

/** Starts every simulated platform call: applies an injected fault and refuses a call that lacks its capability. */
export async function admitPlatformCall(
  store: DeviceStore,
  functionName: string,
  requiredCapability?: keyof typeof REFUSAL_CODES,
): Promise<void> {
  const state = store.getState();
  const fault = state.faults[functionName];
  if (fault === "hang") return new Promise(() => undefined);
  if (fault) throw new DeviceError(fault.code, fault.message);
  if (requiredCapability && !listCapabilities(state).includes(requiredCapability)) {
    throw new DeviceError(REFUSAL_CODES[requiredCapability], `${functionName} requires ${requiredCapability}.`);
  }
}
