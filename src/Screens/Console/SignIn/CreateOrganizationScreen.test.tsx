import { expect, test } from "@jest/globals";
import { screen, userEvent } from "@testing-library/react-native";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";
import { pressButton } from "../../../../dev/Testing/userActions.ts";

const EMAIL = "it@fieldops.example";

async function submitName(name, prepare?) {
  const app = await renderApp({ state: { account: { email: EMAIL, membership: null } }, prepare });
  await userEvent.paste(await screen.findByLabelText("Organization name"), name);
  await pressButton("Create organization");
  return app;
}

test("opens the console with the new organization", async () => {
  const { standIn } = await submitName(" Field Ops ");

  await screen.findByRole("tab", { name: "Settings" });
  expect(standIn.state.account.membership!.organization.name).toBe("Field Ops");
});

test("refuses a name of one character", async () => {
  await submitName(" F ");

  expect(await screen.findByText("Enter at least 2 characters.")).toBeOnTheScreen();
});

test("keeps the name after a server error", async () => {
  await submitName("Field Ops", ({ standIn }) => standIn.failRoute("post", "/organizations"));

  await screen.findByText("The server had a problem. Try again.");
  expect(screen.getByLabelText("Organization name")).toHaveDisplayValue("Field Ops");
});

test("reads Offline on its button without a connection", async () => {
  const app = await renderApp({ state: { account: { email: EMAIL, membership: null } } });
  await screen.findByLabelText("Organization name");

  await app.setConnected(false);

  expect(screen.getByRole("button", { name: "Offline" })).toBeDisabled();
});
