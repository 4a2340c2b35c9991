import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { createDevice, createPolicy } from "../../../../dev/StandIn/fixtures.ts";
import { storePolicyVersion } from "../../../../dev/StandIn/Routes/policies.ts";
import { openPolicy } from "../../../../dev/Testing/openPolicy.ts";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";
import { pressButton, pressControl, replaceText } from "../../../../dev/Testing/userActions.ts";

const rollout = { deviceCount: 31, applied: 28, waiting: 2, failed: 1 };

test("the list shows a policy's rules, device count and rollout", async () => {
  await renderApp({ state: { policies: [createPolicy({ passcodeMinLength: 8, cameraAllowed: false, rollout })] } });

  await pressControl("tab", "Policies");

  expect(await screen.findByRole("button", { name: /Passcode 8\+ · Locks after 5 minutes · No camera/ })).toBeVisible();
  expect(screen.getByText("No camera")).toBeVisible();
  expect(screen.getByText("Version 1 · 31 devices")).toBeVisible();
  expect(screen.getByText("1 failed")).toBeVisible();
});

test("offline, a policy that was never opened is shown from the list", async () => {
  const { setConnected } = await renderApp({ state: { policies: [createPolicy({ passcodeMinLength: 8 })] } });
  await pressControl("tab", "Policies");
  await screen.findByText("Default policy");
  await setConnected(false);

  await pressButton(/^Default policy · /);

  expect(await screen.findByText("At least 8 characters")).toBeVisible();
});

test("a created policy appears in the list", async () => {
  await renderApp();
  await pressControl("tab", "Policies");
  await pressButton("New policy");

  await replaceText("Policy name", "Drivers");
  await pressButton("Create policy");

  expect(await screen.findByRole("button", { name: /^Drivers · / })).toBeVisible();
});

test("a name of spaces is refused", async () => {
  await renderApp();
  await pressControl("tab", "Policies");
  await pressButton("New policy");

  await replaceText("Policy name", "   ");
  await pressButton("Create policy");

  expect(await screen.findByText("Enter a name.")).toBeVisible();
});

test("duplicating opens the copy", async () => {
  await openPolicy();
  await pressButton("Duplicate");

  await pressButton("Create copy");

  expect(await screen.findByRole("heading", { name: "Warehouse policy copy" })).toBeVisible();
});

test("the suggested name of a copy fits the length limit", async () => {
  const { standIn, policy } = await openPolicy();
  storePolicyVersion(standIn, policy.id, { name: "Northern distribution centre handhelds, night shift and hire" });
  standIn.publishChange("policies");
  await screen.findByText("Version 2 is saved");

  await pressButton("Duplicate");

  expect(screen.getByLabelText("Name of the copy")).toHaveDisplayValue(
    "Northern distribution centre handhelds, night shift and copy",
  );
});

test("a policy in use cannot be deleted, and says why", async () => {
  await openPolicy({ rollout, deletionBlocker: "assigned_devices" });

  expect(
    await screen.findByRole("button", { name: "Delete, In use on 31 devices. Assign another policy first." }),
  ).toBeDisabled();
});

test("deleting an unused policy returns to the list", async () => {
  const { standIn } = await openPolicy();
  await pressButton("Delete");

  await pressButton("Delete policy");

  expect(await screen.findByRole("button", { name: "New policy" })).toBeVisible();
  expect(standIn.state.policies).toEqual([]);
});

test("a policy that was deleted elsewhere says so", async () => {
  const { standIn } = await openPolicy();

  standIn.state.policies = [];
  standIn.publishChange("policies");

  expect(await screen.findByText("Policy not found")).toBeVisible();
});

test("the rollout opens on the failed devices, with their reasons", async () => {
  const { standIn } = await openPolicy({ rollout });
  standIn.state.rolloutDevices.push({ ...createDevice(), rolloutState: "failed", error: null, errorCode: "timeout" });

  await pressButton(/^Applied on 28 of 31 devices/);

  expect(await screen.findByRole("button", { name: "Van 7, The device took too long." })).toBeVisible();
});
