import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { createDevice, createOwner, createPolicy, getDevice, listAuditEntries, PIN_HASH } from "./support/factories.ts";
import { useTestServer } from "./support/testServer.ts";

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

test("audits each change of compliance once", async () => {
  const device = await createDeviceWithPolicy({ passcodeMinLength: 8 });

  for (const passcodeStatus of ["insufficient", "insufficient", "sufficient"]) await device.checkIn({ passcodeStatus });

  const entries = (await listAuditEntries(owner)).filter(({ action }) => action.startsWith("compliance."));
  expect(entries).toMatchObject([{ action: "compliance.violated", detail: "passcode" }, { action: "compliance.met" }]);
});
