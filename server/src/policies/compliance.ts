import { millisecondsInDay } from "date-fns/constants";
import type { Capability, Violation } from "../devices/capabilities.ts";
import type { DeviceRow } from "../devices/queries.ts";
import type { PolicyRow } from "./queries.ts";
import type { PolicySettings } from "./schemas.ts";

type AppliedPolicy = Pick<DeviceRow, "appliedPolicyId" | "appliedPolicyVersion">;
type ReportedState = AppliedPolicy &
  Pick<DeviceRow, "activeGeofenceId" | "capabilities" | "passcodeStatus" | "patchDate">;

function listRequiredCapabilities(policy: PolicySettings): Capability[] {
  const capabilities: Capability[] = ["deviceAdmin"];
  const needsDeviceOwner =
    policy.passcodeMinLength > 0 || !policy.cameraAllowed || !policy.usbTransferAllowed || policy.kioskMode !== "off";
  if (needsDeviceOwner) capabilities.push("deviceOwner");
  if (policy.locationIntervalMin > 0) capabilities.push("location");
  if (policy.remoteControl) capabilities.push("accessibility");
  return capabilities;
}

export function isPolicyApplied(policy: PolicyRow, device: AppliedPolicy): boolean {
  return device.appliedPolicyId === policy.id && device.appliedPolicyVersion === policy.version;
}

function isPatchTooOld(maxPatchAgeDays: number, patchDate: string | null, now: Date): boolean {
  if (maxPatchAgeDays === 0) return false;
  return (
    patchDate === null || Math.floor((now.getTime() - Date.parse(patchDate)) / millisecondsInDay) > maxPatchAgeDays
  );
}

export function findViolations(policy: PolicyRow, device: ReportedState, now: Date): Violation[] {
  const violations: Violation[] = [];
  // Under an alternate policy the device checks its passcode against that policy's minimum.
  const isPasscodeChecked = policy.passcodeMinLength > 0 || device.activeGeofenceId !== null;
  if (isPasscodeChecked && device.passcodeStatus !== "sufficient") violations.push("passcode");
  if (isPatchTooOld(policy.maxPatchAgeDays, device.patchDate, now)) violations.push("patch");
  if (!isPolicyApplied(policy, device)) violations.push("policy");
  for (const capability of listRequiredCapabilities(policy)) {
    if (!device.capabilities.includes(capability)) violations.push(`capability:${capability}`);
  }
  return violations;
}
