import { randomUUID } from "node:crypto";
import { expect, test } from "@jest/globals";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { ADMIN_EMAIL, ADMIN_ID, createDevice, createTimestamp } from "../../../../dev/StandIn/fixtures.ts";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";
import { pressButton } from "../../../../dev/Testing/userActions.ts";
import { DAY_MS } from "../../../Model/timeUnits.ts";

const van = createDevice({ name: "Van 7" });
const scanner = createDevice({ name: "Dock 3 scanner", model: "Zebra TC58" });
const LOCK_TEXT = "Screen was locked";
const GROUP_TEXT = "Group Warehouse was created";

function createEntry(id, overrides = {}) {
  return {
    id,
    deviceId: null,
    deviceName: null,
    actorType: "admin",
    actorId: ADMIN_ID,
    actorName: ADMIN_EMAIL,
    action: "group.created",
    category: "devices",
    commandType: null,
    detail: "Warehouse",
    at: createTimestamp(-DAY_MS),
    ...overrides,
  };
}

const lockEntry = createEntry(2, {
  deviceId: van.id,
  deviceName: van.name,
  actorId: randomUUID(),
  actorName: "support@fieldops.example",
  action: "command.succeeded",
  category: "commands",
  commandType: "lock",
  at: createTimestamp(),
});

const renderConsole = (auditEntries = [lockEntry, createEntry(1)]) =>
  renderApp({ state: { devices: [van, scanner], auditEntries } });

async function openAuditLog(auditEntries?) {
  const app = await renderConsole(auditEntries);
  await pressButton("Audit log");
  await screen.findAllByText(GROUP_TEXT);
  return app;
}

async function chooseFilter(label, option) {
  await pressButton(label);
  await userEvent.press(await screen.findByRole("radio", { name: option }));
}

async function expectOnlyLockEntry() {
  await waitFor(() => expect(screen.queryByText(GROUP_TEXT)).toBeNull());
  expect(await screen.findByText(LOCK_TEXT)).toBeOnTheScreen();
}

test("shows each entry below its day, with the device and the administrator", async () => {
  await openAuditLog();

  for (const text of ["Today", LOCK_TEXT, "10:00 · Van 7 · support@fieldops.example", "Yesterday", "10:00 · You"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("shows a new entry after an event", async () => {
  const { standIn } = await openAuditLog();

  standIn.state.auditEntries.unshift(createEntry(3, { detail: "Delivery", at: createTimestamp() }));
  await act(async () => standIn.publishChange("audit"));

  expect(await screen.findByText("Group Delivery was created")).toBeOnTheScreen();
});

test("loads the next page", async () => {
  const { standIn } = await openAuditLog(Array.from({ length: 60 }, (_, index) => createEntry(60 - index)));

  await pressButton("Load more");

  expect(standIn.requests.at(-1)).toMatchObject({ path: "/audit", query: { cursor: "50" } });
});

test("filters by a device that is found by searching", async () => {
  await openAuditLog();
  await pressButton("Device");
  await userEvent.paste(screen.getAllByRole("searchbox").at(-1), "van");
  await waitFor(() => expect(screen.queryByRole("radio", { name: /^Dock 3/ })).toBeNull());

  await userEvent.press(screen.getByRole("radio", { name: /^Van 7/ }));

  await expectOnlyLockEntry();
});

test("filters by an administrator who has been removed", async () => {
  await openAuditLog();

  await chooseFilter("Administrator", "support@fieldops.example, Removed");

  await expectOnlyLockEntry();
});

test("filters by action type", async () => {
  await openAuditLog();

  await chooseFilter("Action", /^Commands/);

  await expectOnlyLockEntry();
});

test("offers to clear filters that match nothing", async () => {
  await openAuditLog();
  await chooseFilter("Action", /^Files/);

  await pressButton("Clear filters");

  expect(await screen.findByText(GROUP_TEXT)).toBeOnTheScreen();
});

test("opens from a device with only that device's entries", async () => {
  await renderConsole();
  await userEvent.press(await screen.findByText(van.name));
  await pressButton("More actions");

  await userEvent.press(screen.getByRole("menuitem", { name: /^Audit log/ }));

  expect(await screen.findByRole("button", { name: "Device: Van 7" })).toBeOnTheScreen();
  await expectOnlyLockEntry();
});
