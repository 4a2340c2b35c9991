import { randomUUID } from "node:crypto";
import { describe, expect, test } from "@jest/globals";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { ADMIN_EMAIL, createOrganization, createTimestamp, SERVER_URL } from "../../../../dev/StandIn/fixtures.ts";
import { createProblem } from "../../../../dev/StandIn/route.ts";
import { createAdmin, createInvite } from "../../../../dev/StandIn/Routes/admins.ts";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";
import { pressButton } from "../../../../dev/Testing/userActions.ts";
import { DAY_MS } from "../../../Model/timeUnits.ts";

const support = createAdmin({ id: randomUUID(), email: "support@fieldops.example", role: "admin" });
const invite = createInvite({ email: "security@fieldops.example" });
const supportAccount = {
  email: support.email,
  membership: { adminId: support.id, role: "admin", organization: createOrganization() },
};

async function openAdministrators(state = {}) {
  const app = await renderApp({ state: { admins: [createAdmin(), support], invites: [invite], ...state } });
  await userEvent.press(await screen.findByRole("tab", { name: "Settings" }));
  await pressButton(/^Administrators/);
  await screen.findByText("With access");
  return app;
}

async function chooseAction(email, label) {
  await pressButton(`Actions for ${email}`);
  await userEvent.press(screen.getByRole("menuitem", { name: new RegExp(`^${label}`) }));
}

async function submitInvite(text) {
  await pressButton("Invite");
  await userEvent.paste(screen.getByLabelText("E-mail address"), text);
  await pressButton("Send invite");
}

describe("the owner", () => {
  test("invites a normalized address, with the server address for the e-mail", async () => {
    const { standIn } = await openAdministrators();

    await submitInvite(" Depot@FieldOps.example ");

    expect(await screen.findByText("depot@fieldops.example")).toBeOnTheScreen();
    expect(standIn.requests.find(({ method }) => method === "post").body.serverUrl).toBe(SERVER_URL);
  });

  test("keeps the typed address when the e-mail cannot be sent", async () => {
    const { standIn } = await openAdministrators();
    standIn.failRoute("post", "/invites", createProblem(503, "mail_unavailable"));

    await submitInvite("depot@fieldops.example");

    expect(await screen.findByText(/couldn’t send the e-mail/)).toBeOnTheScreen();
    expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue("depot@fieldops.example");
  });

  test("renews an expired invite by sending it again", async () => {
    await openAdministrators({ invites: [{ ...invite, expiresAt: createTimestamp(-DAY_MS), isExpired: true }] });
    expect(screen.getByText("Expired on 10 Jan")).toBeOnTheScreen();

    await chooseAction(invite.email, "Send again");

    expect(await screen.findByText("Expires on 18 Jan")).toBeOnTheScreen();
  });

  test.each([
    ["Revoke", invite.email, "Revoke invite"],
    ["Remove", support.email, "Remove access"],
  ])("confirms %s for %s", async (verb, email, confirmLabel) => {
    await openAdministrators();
    await chooseAction(email, verb);

    await pressButton(confirmLabel);

    await waitFor(() => expect(screen.queryByText(email)).toBeNull());
  });

  test("cannot invite offline", async () => {
    const app = await openAdministrators();

    await app.setConnected(false);

    expect(screen.getByRole("button", { name: "Offline" })).toBeDisabled();
  });
});

describe("another administrator", () => {
  test("is told whom to ask instead of getting the owner's controls", async () => {
    await openAdministrators({ account: supportAccount });

    expect(screen.getByText(`Ask ${ADMIN_EMAIL} to invite or remove an administrator.`)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^(Invite|Actions for)/ })).toBeNull();
  });
});
