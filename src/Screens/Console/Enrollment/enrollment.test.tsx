import { expect, jest, test } from "@jest/globals";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { createDevice, createEnrollmentToken, createGroup, createPolicy } from "../../../../dev/StandIn/fixtures.ts";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";
import { pressButton } from "../../../../dev/Testing/userActions.ts";
import { ISSUED_TOKENS_KEY } from "../../../Api/issuedTokenStorage.ts";
import { QUERY_CACHE_KEY } from "../../../Api/Connection/queryPersistence.ts";
import { DAY_MS } from "../../../Model/timeUnits.ts";

const FIRST_CODE = "7K4M Q901";

async function openEnrollScreen(options?) {
  const app = await renderApp(options);
  await screen.findByText("No devices yet");
  await pressButton("Enroll");
  return app;
}

async function createToken(options?) {
  const app = await openEnrollScreen(options);
  await pressButton("Create token");
  await screen.findByRole("img", { name: "Enrollment QR code" });
  return app;
}

async function enrollDevice({ standIn }) {
  const device = createDevice({ name: "Dock 3 scanner" });
  standIn.state.devices.push(device);
  Object.assign(standIn.state.enrollmentTokens[0], { state: "used", deviceId: device.id, deviceName: device.name });
  standIn.publishChange("enrollmentTokens");
  await screen.findByRole("heading", { name: "Dock 3 scanner is enrolled" });
}

test("creates a token for the chosen group and policy", async () => {
  const { standIn } = await openEnrollScreen({
    state: { groups: [createGroup()], policies: [createPolicy(), createPolicy({ name: "Kiosk" })] },
  });
  await pressButton("No group, Group");
  await userEvent.press(screen.getByRole("radio", { name: /^Warehouse/ }));
  await pressButton(/^Default policy/);
  await userEvent.press(screen.getByRole("radio", { name: /^Kiosk/ }));

  await pressButton("Create token");

  await screen.findByText("Waiting for the device");
  expect(standIn.state.enrollmentTokens).toMatchObject([{ groupName: "Warehouse", policyName: "Kiosk" }]);
});

test("selects a group that was just created", async () => {
  await openEnrollScreen();
  await pressButton("No group, Group");
  await pressButton("New group");
  await userEvent.paste(screen.getByLabelText("Group name"), "Delivery");

  await pressButton("Create");

  expect(await screen.findByRole("button", { name: "Delivery, Group" })).toBeOnTheScreen();
});

test("counts the time left down", async () => {
  const { advanceClock } = await createToken();

  await advanceClock(60_000);

  expect(screen.getByText("Single use · expires in 23 h 59 min")).toBeOnTheScreen();
});

test("Copy puts the code on the clipboard", async () => {
  const { services } = await createToken();

  await pressButton("Copy");

  expect(await services.clipboard.readText()).toBe(FIRST_CODE);
});

test("Share includes the server address and the code", async () => {
  const { services } = await createToken();
  const shareText = jest.spyOn(services.textSharing, "shareText");

  await pressButton("Share");

  expect(shareText).toHaveBeenCalledWith(expect.stringContaining(`mdm.fieldops.example\nToken: ${FIRST_CODE}`));
});

test("Open device shows the device that used the token", async () => {
  await enrollDevice(await createToken());

  await pressButton("Open device");

  expect(await screen.findByRole("heading", { name: "Dock 3 scanner" })).toBeOnTheScreen();
});

test("Enroll another shows a new code", async () => {
  await enrollDevice(await createToken());

  await pressButton("Enroll another");

  expect(await screen.findByLabelText("Token 7 K 4 M Q 9 0 2")).toBeOnTheScreen();
});

test("shows an open token's code again after a restart", async () => {
  const app = await createToken();

  await app.restart();
  await screen.findByText("No devices yet");
  await pressButton("Enroll");
  await pressButton(new RegExp(`^${FIRST_CODE}`));

  expect(await screen.findByRole("img", { name: "Enrollment QR code" })).toBeOnTheScreen();
});

test("keeps the code out of the unencrypted cache", async () => {
  const { services, standIn } = await createToken();
  const readCache = () => services.storage.getItem(QUERY_CACHE_KEY);

  await waitFor(async () => expect(await readCache()).toContain(standIn.state.enrollmentTokens[0].id));

  expect(await readCache()).not.toContain("7K4MQ901");
});

test("removes the stored code once the token is used", async () => {
  const app = await createToken();

  await enrollDevice(app);

  await waitFor(async () => expect(await app.services.secureStorage.getItem(ISSUED_TOKENS_KEY)).toBe("{}"));
});

test("explains why the code of another phone's token is not shown", async () => {
  await openEnrollScreen({
    state: { enrollmentTokens: [createEnrollmentToken({ creatorEmail: "ops@fieldops.example" })] },
  });

  await pressButton(/^Created by ops@fieldops.example/);

  expect(await screen.findByText("The token isn’t on this phone")).toBeOnTheScreen();
});

test("the owner revokes a token", async () => {
  await createToken();

  await pressButton("Revoke token");
  await pressButton("Revoke");

  expect(await screen.findByRole("heading", { name: "Token revoked" })).toBeOnTheScreen();
});

test("an administrator sees why they cannot revoke a token", async () => {
  await createToken({ prepare: ({ standIn }) => void (standIn.state.account.membership.role = "admin") });

  expect(screen.getByRole("button", { name: "Revoke token" })).toBeDisabled();
  expect(screen.getByText("Only the organization’s owner can revoke a token.")).toBeOnTheScreen();
});

test("changes to expired when the time is over", async () => {
  const { standIn, advanceClock } = await createToken();
  standIn.state.enrollmentTokens[0].state = "expired";

  await advanceClock(DAY_MS);

  expect(await screen.findByRole("heading", { name: "Token expired" })).toBeOnTheScreen();
});

test("offers the factory-reset code when the server provides one", async () => {
  await createToken({ state: { provisioningQrPayload: "{}" } });

  await userEvent.press(screen.getByRole("radio", { name: "Factory reset" }));

  expect(screen.getByRole("img", { name: "QR code for a factory-reset device" })).toBeOnTheScreen();
});

test("gives the adb command for full management", async () => {
  await createToken();

  await pressButton(/^Full management/);

  expect(screen.getByText(/^adb shell dpm set-device-owner com\.example\.agent/)).toBeOnTheScreen();
});

test("cannot create a token while offline", async () => {
  const app = await openEnrollScreen();
  await screen.findByRole("button", { name: "Create token" });

  await app.setConnected(false);

  expect(screen.getByRole("button", { name: "Offline" })).toBeDisabled();
});

test("loads the choices on Retry after a server error", async () => {
  let restoreRoute;
  await openEnrollScreen({ prepare: ({ standIn }) => void (restoreRoute = standIn.failRoute("get", "/policies")) });
  await screen.findByText("The server had a problem. Try again.");
  restoreRoute();

  await pressButton("Retry");

  expect(await screen.findByRole("button", { name: "Create token" })).toBeOnTheScreen();
});

test("loads the open tokens on Retry after a server error", async () => {
  let restoreRoute;
  await openEnrollScreen({
    prepare: ({ standIn }) => void (restoreRoute = standIn.failRoute("get", "/enrollment-tokens")),
  });
  await screen.findByText("Couldn’t be loaded");
  restoreRoute();

  await pressButton("Retry loading open tokens");

  expect(await screen.findByText("No open tokens")).toBeOnTheScreen();
});

test("reads Offline in place of Enroll another without a connection", async () => {
  const app = await createToken();
  await enrollDevice(app);

  await app.setConnected(false);

  expect(screen.getByRole("button", { name: "Offline" })).toBeDisabled();
});
