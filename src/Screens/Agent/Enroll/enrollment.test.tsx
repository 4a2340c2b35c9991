import { afterEach, describe, expect, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { presentQrCode, setCameraAccess } from "../../../../dev/Preview/scanner.tsx";
import { SERVER_URL } from "../../../../dev/StandIn/fixtures.ts";
import { createProblem } from "../../../../dev/StandIn/route.ts";
import { ENROLLMENT_CODE } from "../../../../dev/StandIn/Routes/agent.ts";
import { renderEnrolledAgent } from "../../../../dev/Testing/renderAgent.ts";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";
import { pressButton, replaceText } from "../../../../dev/Testing/userActions.ts";
import { encodeEnrollmentQr } from "../../../Model/Enrollment/enrollmentQr.ts";

const TOKEN = { serverUrl: SERVER_URL, code: ENROLLMENT_CODE };

const scanText = (text) => act(async () => presentQrCode(text));

async function openScanner() {
  const app = await renderApp({ mode: "agent" });
  await pressButton("Scan QR code");
  return app;
}

async function typeToken(code) {
  const app = await renderApp({ mode: "agent" });
  await pressButton("Type the token");
  await replaceText("Server address", "mdm.fieldops.example");
  await replaceText("Token", code);
  return app;
}

function renderProvisionedPhone(code, prepareServer = () => undefined) {
  return renderApp({
    mode: null,
    prepare({ simulator, standIn }) {
      simulator.store.setState({ capabilities: ["deviceOwner"], provisioningExtras: { ...TOKEN, code } });
      prepareServer(standIn);
    },
  });
}

afterEach(() => act(async () => setCameraAccess("granted")));

describe("mode", () => {
  test("Back offers the modes again before enrollment", async () => {
    await renderApp({ mode: "agent" });
    await pressButton("Back");
    expect(await screen.findByRole("button", { name: /^Console/ })).toBeOnTheScreen();
  });

  test("an enrolled device has no way back", async () => {
    await renderEnrolledAgent();
    await screen.findByText("manages this device");
    expect(screen.queryByRole("button", { name: "Back" })).toBeNull();
  });
});

describe("scanning", () => {
  test("shows the host before it sends any request", async () => {
    const { standIn } = await openScanner();
    await scanText(encodeEnrollmentQr(TOKEN));
    expect(await screen.findByText("mdm.fieldops.example")).toBeOnTheScreen();
    expect(standIn.requests).toEqual([]);
  });

  test("leads to the first permission step after confirmation", async () => {
    await openScanner();
    await scanText(encodeEnrollmentQr(TOKEN));
    await pressButton("Enroll");
    expect(await screen.findByText("Step 1 of 5")).toBeOnTheScreen();
  });

  test("offers to scan another code when the token is refused", async () => {
    await openScanner();
    await scanText(encodeEnrollmentQr({ ...TOKEN, code: "AAAABBBB" }));
    await pressButton("Enroll");
    await pressButton("Scan another");
    expect(await screen.findByLabelText("Simulated camera")).toBeOnTheScreen();
  });

  test("rejects a QR code of another app", async () => {
    await openScanner();
    await scanText("https://fieldops.example/menu");
    expect(await screen.findByText("This isn’t a Tetherline enrollment token.")).toBeOnTheScreen();
  });

  test("opens the app's settings when the camera is blocked", async () => {
    setCameraAccess("blocked");
    const { simulator } = await openScanner();
    await pressButton("Open settings");
    expect(simulator.store.getState().lastOpenedSettings).toBe("appInfo");
  });

  test("starts the camera when access is granted after a refusal", async () => {
    setCameraAccess("denied");
    await openScanner();
    await screen.findByText("Camera access is needed");
    setCameraAccess("granted");
    await pressButton("Allow camera");
    expect(await screen.findByLabelText("Simulated camera")).toBeOnTheScreen();
  });
});

describe("typing", () => {
  test("accepts a token in lower case with a space", async () => {
    await typeToken("7k4m q9xd");
    await pressButton("Enroll");
    expect(await screen.findByText("Step 1 of 5")).toBeOnTheScreen();
  });

  test("shows a refused token's error and keeps the input", async () => {
    await typeToken("AAAABBBB");
    await pressButton("Enroll");
    expect(await screen.findByText("Token invalid or expired")).toBeOnTheScreen();
    expect(screen.getByLabelText("Token")).toHaveDisplayValue("AAAABBBB");
  });

  test("reports an unreachable server", async () => {
    const { standIn } = await typeToken(ENROLLMENT_CODE);
    standIn.setReachable(false);
    await pressButton("Enroll");
    expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  });

  test("replaces the last request's error with a field's error", async () => {
    const { standIn } = await typeToken(ENROLLMENT_CODE);
    standIn.setReachable(false);
    await pressButton("Enroll");
    await screen.findByText(/^Offline/);
    await replaceText("Token", "7K4");
    await pressButton("Enroll");
    await screen.findByText(/this one has 3/);
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});

describe("provisioning", () => {
  test("shows progress while the server has not answered", async () => {
    await renderProvisionedPhone(ENROLLMENT_CODE, (standIn) => void standIn.holdRoute("post", "/enroll"));
    expect(await screen.findByText("Enrolling this device")).toBeOnTheScreen();
  });

  test("offers another token when its token is refused", async () => {
    await renderProvisionedPhone("AAAABBBB");
    await pressButton("Use another token");
    expect(await screen.findByText("Enroll this device")).toBeOnTheScreen();
  });
});

describe("a rejected credential", () => {
  async function startEnrollingAgain() {
    let restoreRoute;
    await renderEnrolledAgent({
      prepare: ({ standIn }) =>
        (restoreRoute = standIn.failRoute("post", "/agent/checkin", createProblem(401, "unauthorized"))),
    });
    await pressButton("Enroll again");
    return restoreRoute;
  }

  test("refuses the QR code of another server", async () => {
    await startEnrollingAgain();
    await scanText(encodeEnrollmentQr({ ...TOKEN, serverUrl: "https://other.example" }));
    expect(await screen.findByText(/only with mdm.fieldops.example/)).toBeOnTheScreen();
  });

  test("is replaced by a typed token, without asking for the server", async () => {
    const restoreRoute = await startEnrollingAgain();
    await pressButton("Type the token instead");
    await replaceText("Token", ENROLLMENT_CODE);
    restoreRoute();
    await pressButton("Enroll");
    expect(await screen.findByRole("heading", { name: "Compliant" })).toBeOnTheScreen();
  });

  test("is replaced by enrolling with the same server", async () => {
    const restoreRoute = await startEnrollingAgain();
    await scanText(encodeEnrollmentQr(TOKEN));
    restoreRoute();
    await pressButton("Enroll");
    expect(await screen.findByRole("heading", { name: "Compliant" })).toBeOnTheScreen();
  });
});
