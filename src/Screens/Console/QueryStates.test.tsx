import { expect, test } from "@jest/globals";
import { act, screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "../../../dev/Testing/renderApp.tsx";
import { pressButton, pressControl } from "../../../dev/Testing/userActions.ts";

const getRetryButton = () => screen.getByRole("button", { name: "Retry" });

async function openSettings() {
  const app = await renderApp();
  await pressControl("tab", "Settings");
  return app;
}

test("the offline banner offers Retry during a background refetch", async () => {
  const { standIn, setConnected } = await openSettings();
  const countAccountRequests = () => standIn.requests.filter(({ path }) => path === "/account").length;
  const requestCount = countAccountRequests();
  standIn.holdRoute("get", "/account");
  await act(async () => standIn.publishChange("organization"));
  await waitFor(() => expect(countAccountRequests()).toBeGreaterThan(requestCount));

  await setConnected(false);

  expect(getRetryButton()).not.toBeBusy();
});

test("the notice of a failed refresh shows progress after Retry is pressed", async () => {
  const { standIn } = await openSettings();
  const restoreRoute = standIn.failRoute("get", "/account");
  standIn.publishChange("organization");
  await screen.findByText("This may be out of date");
  restoreRoute();
  standIn.holdRoute("get", "/account");

  await pressButton("Retry");

  expect(getRetryButton()).toBeBusy();
});
