import type { AgentFeature, FeatureContext } from "../AgentFeature.ts";

export function createRestrictions({ services: { deviceControl } }: FeatureContext): AgentFeature {
  return {
    policyEnforcers: [
      {
        requiredCapability: "deviceOwner",
        apply: (policy) => deviceControl.setPasscodeMinLength(policy.passcodeMinLength),
        lift: () => deviceControl.setPasscodeMinLength(0),
      },
      {
        requiredCapability: "deviceOwner",
        apply: (policy) => deviceControl.setCameraAllowed(policy.cameraAllowed),
        lift: () => deviceControl.setCameraAllowed(true),
      },
      {
        requiredCapability: "deviceOwner",
        apply: (policy) => deviceControl.setUsbTransferAllowed(policy.usbTransferAllowed),
        lift: () => deviceControl.setUsbTransferAllowed(true),
      },
      {
        requiredCapability: "deviceAdmin",
        apply: (policy) => deviceControl.setLockTimeout(policy.lockTimeoutSec),
        lift: () => deviceControl.setLockTimeout(0),
      },
    ],
  };
}
