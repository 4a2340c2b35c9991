import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import {
  createDevice,
  createOwner,
  createPolicy,
  getDevice,
  listAuditEntries,
  PIN_HASH,
} from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const ORDINARY_PHONE = { capabilities: ["deviceAdmin"] };
const KIOSK_SETTINGS = { kioskMode: "multi", kioskPackages: ["com.example.stock"], kioskExitPinHash: PIN_HASH };

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

async function createDeviceWithPolicy(settings, state) {
  return createDevice(owner, { policyId: (await createPolicy(owner, settings)).id, state });
}

// The server's date is 2027-01-10.
test.each([
  [{}, { ...ORDINARY_PHONE, passcodeStatus: "unverifiable", patchDate: null }, []],
  [{}, { capabilities: [] }, ["capability:deviceAdmin"]],
  [{}, { appliedPolicyVersion: 0 }, ["policy"]],
  [{}, { appliedPolicyId: randomUUID() }, ["policy"]],
  [{ passcodeMinLength: 8 }, { passcodeStatus: "sufficient" }, []],
  [{ passcodeMinLength: 8 }, { passcodeStatus: "insufficient" }, ["passcode"]],
  [
    { passcodeMinLength: 8 },
    { ...ORDINARY_PHONE, passcodeStatus: "unverifiable" },
    ["passcode", "capability:deviceOwner"],
  ],
  [{ maxPatchAgeDays: 9 }, { patchDate: "2027-01-01" }, []],
  [{ maxPatchAgeDays: 8 }, { patchDate: "2027-01-01" }, ["patch"]],
  [{ maxPatchAgeDays: 90 }, { patchDate: null }, ["patch"]],
  [{ cameraAllowed: false }, ORDINARY_PHONE, ["capability:deviceOwner"]],
  [{ usbTransferAllowed: false }, ORDINARY_PHONE, ["capability:deviceOwner"]],
  [KIOSK_SETTINGS, ORDINARY_PHONE, ["capability:deviceOwner"]],
  [{ locationIntervalMin: 15 }, ORDINARY_PHONE, ["capability:location"]],
  [{ remoteControl: true }, ORDINARY_PHONE, ["capability:accessibility"]],
])("finds, for the policy %j and the device %j, the violations %j", async (settings, state, violations) => {
  const device = await createDeviceWithPolicy(settings, state);

  expect(await getDevice(owner, device)).toMatchObject({ violations, compliant: violations.length === 0 });
});

test("clears a passcode violation without a policy save", async () => {
  const device = await createDeviceWithPolicy({ passcodeMinLength: 8 }, { passcodeStatus: "insufficient" });

  expect((await device.checkIn({ passcodeStatus: "sufficient" })).violations).toEqual([]);
});

describe("the audit log", () => {
  const SETTINGS = { locationIntervalMin: 15, remoteControl: true };

  async function listComplianceEntries() {
    const entries = (await listAuditEntries(owner)).filter(({ action }) => action.startsWith("compliance."));
    return entries.map(({ action, detail }) => [action, detail]);
  }

  test("records each change of compliance once", async () => {
    const device = await createDeviceWithPolicy({ passcodeMinLength: 8 });

    for (const passcodeStatus of ["insufficient", "insufficient", "sufficient"])
      await device.checkIn({ passcodeStatus });

    expect(await listComplianceEntries()).toEqual([
      ["compliance.violated", "passcode"],
      ["compliance.met", ""],
    ]);
  });

  test("records one violation for a device whose user grants the permissions one at a time", async () => {
    const device = await createDeviceWithPolicy(SETTINGS, { capabilities: [] });

    for (const capability of ["location", "accessibility", "deviceAdmin"]) {
      await device.checkIn({ capabilities: [...device.state.capabilities, capability] });
    }

    expect(await listComplianceEntries()).toEqual([
      ["compliance.violated", "capability:deviceAdmin,capability:location,capability:accessibility"],
      ["compliance.met", ""],
    ]);
  });

  test("records a new violation of a device that is already non-compliant", async () => {
    const device = await createDeviceWithPolicy(SETTINGS, { capabilities: ["deviceAdmin", "location"] });

    await device.checkIn({ capabilities: ["deviceAdmin", "accessibility"] });

    expect(await listComplianceEntries()).toEqual([
      ["compliance.violated", "capability:accessibility"],
      ["compliance.violated", "capability:location"],
    ]);
  });

  describe("for a non-compliant device that is assigned another policy", () => {
    const VIOLATION_ENTRY = ["compliance.violated", "capability:location"];
    let device, appliedPolicy;

    beforeEach(async () => {
      const capabilities = ["deviceAdmin", "deviceOwner"];
      device = await createDeviceWithPolicy({ locationIntervalMin: 15 }, { capabilities });
      const policy = await createPolicy(owner, { passcodeMinLength: 8 });
      appliedPolicy = { appliedPolicyId: policy.id, appliedPolicyVersion: policy.version };
      await owner.patch(`/devices/${device.id}`, { policyId: policy.id }).expect(200);
      await device.checkIn();
    });

    test("records no compliance before a violation of the new policy", async () => {
      await device.checkIn({ ...appliedPolicy, passcodeStatus: "insufficient" });

      expect(await listComplianceEntries()).toEqual([VIOLATION_ENTRY, ["compliance.violated", "passcode"]]);
    });

    test("records compliance once the new policy is applied and met", async () => {
      await device.checkIn(appliedPolicy);

      expect(await listComplianceEntries()).toEqual([VIOLATION_ENTRY, ["compliance.met", ""]]);
    });
  });

  test("records nothing for a device that is out of date during a rollout", async () => {
    const device = await createDeviceWithPolicy({}, { appliedPolicyVersion: 0 });

    await device.checkIn({ appliedPolicyVersion: 1 });

    expect(await listComplianceEntries()).toEqual([]);
  });
});
