import { screen } from "@testing-library/react-native";
import { ADMIN_EMAIL } from "../StandIn/fixtures.ts";
import { createProblem } from "../StandIn/route.ts";
import type { StandIn } from "../StandIn/standIn.ts";
import { pressButton, replaceText } from "./userActions.ts";

/** Answers a request with status 401, and waits for the sign-in screen. */
export async function expireSession({ standIn }: { standIn: StandIn }): Promise<void> {
  const restoreRoute = standIn.failRoute("get", "/account", createProblem(401, "unauthorized"));
  standIn.publishChange("organization");
  await screen.findByRole("heading", { name: "Sign in" });
  restoreRoute();
}

/** Starts on the screen that `expireSession` leaves, which has the e-mail address filled in. */
export async function signInAgain({ standIn }: { standIn: StandIn }): Promise<void> {
  await pressButton("Send code");
  await screen.findByLabelText("Sign-in code");
  await replaceText("Sign-in code", String(standIn.state.signInCodes[ADMIN_EMAIL]));
}
