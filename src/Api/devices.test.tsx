import { expect, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { openDevice } from "../../dev/Testing/openDevice.ts";
import { pressButton, pressControl, replaceText } from "../../dev/Testing/userActions.ts";

test("a response that was sent before a rename does not bring the old name back", async () => {
  const { standIn, device } = await openDevice({ name: "Van 7" });
  const releaseOutdatedResponse = standIn.holdResponse("get", "/devices/{id}");
  await act(async () => standIn.publishChange("devices", device.id));
  standIn.holdRoute("get", "/devices/{id}");
  await pressButton("More actions");
  await pressControl("menuitem", "Rename");
  await replaceText("Device name", "Van 8");
  await pressButton("Rename");
  await screen.findByRole("heading", { name: "Van 8" });

  await act(async () => releaseOutdatedResponse());

  expect(await screen.findByRole("heading", { name: "Van 8" })).toBeOnTheScreen();
});
