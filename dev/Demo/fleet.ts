import { format } from "date-fns/format";
import { subDays } from "date-fns/subDays";
import type { Schemas } from "../../src/Api/types.ts";
import { NEW_POLICY_INPUT } from "../../src/Model/Policies/policyDraft.ts";
import { GRANTABLE_CAPABILITIES, type SimulatedDeviceState } from "../Simulator/deviceState.ts";

const BASE_POLICY = { ...NEW_POLICY_INPUT, passcodeMinLength: 6, maxPatchAgeDays: 180, remoteControl: true };

/** Each group's devices get its policy, or the organization's default one if that is null. */
export const DEMO_GROUPS = {
  Delivery: { ...BASE_POLICY, name: "Drivers", lockTimeoutSec: 60, locationIntervalMin: 5 },
  Office: null,
  Warehouse: { ...BASE_POLICY, name: "Warehouse floor", passcodeMinLength: 8, usbTransferAllowed: false },
} satisfies Record<string, Schemas["PolicyInput"] | null>;

export type DemoGroupName = keyof typeof DEMO_GROUPS;

type DemoDeviceSpecification = { group: DemoGroupName } & Partial<SimulatedDeviceState>;

const OLD_PATCH_DATE = format(subDays(Date.now(), 300), "yyyy-MM-01");
const SCANNER = { group: "Warehouse", model: "Zebra TC58", osVersion: "14", passcode: "40719263" } as const;
const VAN_PHONE = { group: "Delivery", model: "Samsung Galaxy XCover7", osVersion: "15", passcode: "830517" } as const;

/** By name. A device is fully managed unless it lists its capabilities. */
export const DEMO_DEVICES = {
  "Dock 1 scanner": { ...SCANNER, batteryPct: 91 },
  "Dock 2 scanner": { ...SCANNER, batteryPct: 38, isCharging: true },
  "Dock 3 scanner": { ...SCANNER, batteryPct: 76, passcode: "2580" },
  "Cold store scanner": { ...SCANNER, batteryPct: 54, model: "Honeywell CT47", patchDate: OLD_PATCH_DATE },
  "Forklift tablet": { ...SCANNER, batteryPct: 67, model: "Samsung Galaxy Tab Active5", formFactor: "tablet" },
  "Van 4": { ...VAN_PHONE, batteryPct: 88, isCharging: true },
  "Van 7": { ...VAN_PHONE, batteryPct: 9 },
  "Van 9": { ...VAN_PHONE, batteryPct: 17, model: "Motorola ThinkPhone 25" },
  "Van 12": { ...VAN_PHONE, batteryPct: 64 },
  "Dispatch phone": { group: "Office", model: "Google Pixel 9", batteryPct: 72, passcode: "5931" },
  "Lobby tablet": {
    group: "Office",
    model: "Samsung Galaxy Tab A9",
    formFactor: "tablet",
    osVersion: "15",
    batteryPct: 100,
    isCharging: true,
  },
  "Yard lead": { group: "Office", batteryPct: 45, passcode: "7302", capabilities: GRANTABLE_CAPABILITIES },
} satisfies Record<string, DemoDeviceSpecification>;

export type DemoDeviceName = keyof typeof DEMO_DEVICES;
