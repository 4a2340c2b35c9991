import { expect, test } from "@jest/globals";
import { screen, waitFor } from "@testing-library/react-native";
import { createGroup, createPolicy } from "../../../../dev/StandIn/fixtures.ts";
import { openDevice } from "../../../../dev/Testing/openDevice.ts";
import { pressButton, pressControl } from "../../../../dev/Testing/userActions.ts";

async function choosePolicyAction(label) {
  await pressButton(/^Default policy, /);
  await pressControl("menuitem", label);
}

async function pickDriversPolicy({ standIn }) {
  standIn.state.policies.push(createPolicy({ name: "Drivers", cameraAllowed: false }));
  await choosePolicyAction("Change policy");
  await pressControl("radio", /^Drivers/);
}

test("moves the device to the chosen group", async () => {
  const { standIn } = await openDevice();
  standIn.state.groups.push(createGroup({ name: "Delivery" }));
  standIn.publishChange("groups");

  await pressButton("No group, Group");
  await pressControl("radio", /^Delivery/);

  expect(await screen.findByRole("button", { name: "Delivery, Group" })).toBeVisible();
});

test("shows an assigned policy as not applied until the device confirms it", async () => {
  await pickDriversPolicy(await openDevice());

  await pressButton("Assign policy");

  expect(await screen.findByRole("button", { name: "Drivers, Version 1 not applied yet" })).toBeVisible();
});

test("warns before assigning a policy that the device cannot enforce", async () => {
  await pickDriversPolicy(await openDevice({ capabilities: ["deviceAdmin"] }));

  expect(
    screen.getByText("Blocking hardware needs a fully managed device. This device can’t enforce it."),
  ).toBeVisible();
});

test("opens the device's policy in the editor", async () => {
  await openDevice();

  await choosePolicyAction("Open policy");

  expect(await screen.findByRole("button", { name: "Review and save" })).toBeVisible();
});

test("a policy violation offers to send the policy again", async () => {
  const { standIn } = await openDevice({ compliant: false, violations: ["policy"] });

  await pressButton("Re-apply policy");

  await waitFor(() => expect(standIn.state.commands).toMatchObject([{ type: "applyPolicy" }]));
});
