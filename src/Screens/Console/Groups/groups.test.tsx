import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { createDevice, createGroup } from "../../../../dev/StandIn/fixtures.ts";
import { createProblem } from "../../../../dev/StandIn/route.ts";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";
import { pressButton, pressControl, replaceText } from "../../../../dev/Testing/userActions.ts";

async function openGroups(groups) {
  const app = await renderApp({ state: { groups, devices: [createDevice()] } });
  await pressButton("Group");
  await pressButton("Manage groups");
  return app;
}

async function chooseGroupAction(label) {
  await pressButton("Actions for Warehouse");
  await pressControl("menuitem", label);
}

test("a created group appears in the list", async () => {
  await openGroups([]);
  await pressButton("New group");

  await replaceText("Group name", " Delivery ");
  await pressButton("Create");

  expect(await screen.findByRole("button", { name: "Actions for Delivery" })).toBeVisible();
});

test("a renamed group has its new name in the list", async () => {
  await openGroups([createGroup()]);
  await chooseGroupAction("Rename");

  await replaceText("Group name", "Cold store");
  await pressButton("Rename");

  expect(await screen.findByRole("button", { name: "Actions for Cold store" })).toBeVisible();
});

test("a taken name is refused and stays in the field", async () => {
  const { standIn } = await openGroups([createGroup()]);
  standIn.failRoute("patch", "/groups/{id}", createProblem(409, "name_taken"));
  await chooseGroupAction("Rename");

  await replaceText("Group name", "Delivery");
  await pressButton("Rename");

  expect(await screen.findByText("That name is already in use.")).toBeVisible();
  expect(screen.getByLabelText("Group name")).toHaveDisplayValue("Delivery");
});

test("deleting a group first says what happens to its devices", async () => {
  await openGroups([createGroup({ deviceCount: 4 })]);

  await chooseGroupAction("Delete");

  expect(screen.getByText(/^4 devices will have no group/)).toBeVisible();
});

test("deleting the last group shows the empty state", async () => {
  await openGroups([createGroup()]);
  await chooseGroupAction("Delete");

  await pressButton("Delete group");

  expect(await screen.findByText("No groups yet")).toBeVisible();
});
