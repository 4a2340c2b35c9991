import { describe, expect, test } from "@jest/globals";
import { screen, userEvent } from "@testing-library/react-native";
import { createProblem } from "../../../../dev/StandIn/route.ts";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";
import { pressButton } from "../../../../dev/Testing/userActions.ts";

const EMAIL = "it@fieldops.example";

async function submitSignInForm({ address = "mdm.fieldops.example", email = EMAIL, ...options } = {}) {
  const app = await renderApp({ isSignedIn: false, ...options });
  await userEvent.paste(await screen.findByLabelText("Server address"), address);
  await userEvent.paste(screen.getByLabelText("E-mail address"), email);
  await pressButton("Send code");
  return app;
}

async function openCodeScreen() {
  const app = await submitSignInForm();
  const field = await screen.findByLabelText("Sign-in code");
  return { ...app, field, code: app.standIn.state.signInCodes[EMAIL] };
}

describe("address and e-mail", () => {
  test("sends the code to the trimmed, lower-case address", async () => {
    const { standIn } = await submitSignInForm({ email: " IT@FieldOps.example " });

    await screen.findByLabelText("Sign-in code");
    expect(Object.keys(standIn.state.signInCodes)).toEqual([EMAIL]);
  });

  test("refuses an unencrypted server before any request", async () => {
    const { standIn } = await submitSignInForm({ address: "http://mdm.fieldops.example" });

    await screen.findByText(/isn’t encrypted/);
    expect(standIn.requests).toEqual([]);
  });

  test("keeps the input when the server is unreachable", async () => {
    await submitSignInForm({ prepare: ({ standIn }) => standIn.setReachable(false) });

    await screen.findByText(/^Offline, or no server at this address/);
    expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue(EMAIL);
  });

  test("says how long to wait after too many requests", async () => {
    const problem = createProblem(429, "rate_limited", { retryAfterSec: 600 });
    await submitSignInForm({ prepare: ({ standIn }) => standIn.failRoute("post", "/auth/code", problem) });

    expect(await screen.findByText("Too many attempts. Try again in 10 minutes.")).toBeOnTheScreen();
  });
});

describe("code", () => {
  test("the sixth digit signs in", async () => {
    const { field, code } = await openCodeScreen();

    await userEvent.type(field, code, { skipBlur: true });

    expect(await screen.findByRole("tab", { name: "Settings" })).toBeOnTheScreen();
  });

  test("Paste takes the code out of the copied subject", async () => {
    const { services, code } = await openCodeScreen();
    await services.clipboard.writeText(`${code} is your Tetherline sign-in code`);

    await pressButton("Paste");

    expect(await screen.findByRole("tab", { name: "Settings" })).toBeOnTheScreen();
  });

  test("a wrong code is refused and cleared", async () => {
    const { field } = await openCodeScreen();

    await userEvent.paste(field, "000000");

    await screen.findByText(/That code isn’t right/);
    expect(field).toHaveDisplayValue("");
  });

  test("the same code can be sent again after a network failure", async () => {
    const { standIn, field, code } = await openCodeScreen();
    standIn.setReachable(false);
    await userEvent.paste(field, code);
    await screen.findByText(/^Offline/);
    standIn.setReachable(true);

    await pressButton("Sign in");

    expect(await screen.findByRole("tab", { name: "Settings" })).toBeOnTheScreen();
  });

  test("counts down to a new code", async () => {
    const { advanceClock } = await openCodeScreen();

    await advanceClock(10_000);

    expect(screen.getByText("Send again in 0:20")).toBeOnTheScreen();
  });

  test("sends a new code after the countdown", async () => {
    const { standIn, advanceClock } = await openCodeScreen();
    await advanceClock(30_000);

    await pressButton("Send again");

    await screen.findByText("Send again in 0:30");
    expect(standIn.requests.filter(({ path }) => path === "/auth/code")).toHaveLength(2);
  });
});
