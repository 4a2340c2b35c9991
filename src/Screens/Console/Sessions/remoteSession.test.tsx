import { expect, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { createTimestamp } from "../../../../dev/StandIn/fixtures.ts";
import { createProblem } from "../../../../dev/StandIn/route.ts";
import { openDevice } from "../../../../dev/Testing/openDevice.ts";
import { pressButton } from "../../../../dev/Testing/userActions.ts";

const createFrame = (sequence) => ({ sequence, jpegBase64: `/9j/${sequence}`, width: 500, height: 1000, rotation: 0 });
const listFrameUris = () => screen.queryAllByTestId("remote-frame").map(({ props }) => props.source.uri.split(",")[1]);

async function openViewer() {
  const app = await openDevice();
  await pressButton("Remote session");
  await screen.findByText("Contacting the device");
  return {
    ...app,
    /** Changes the stored session and lets the viewer poll once. */
    async updateSession(fields) {
      Object.assign(app.standIn.state.sessions[0], fields);
      await app.advanceClock(500);
    },
    listInputs: () =>
      app.standIn.requests.filter(({ path }) => /^\/sessions\/.*\/events$/.test(path)).map(({ body }) => body),
  };
}

async function openLiveViewer() {
  const viewer = await openViewer();
  await viewer.updateSession({
    state: "active",
    startedAt: createTimestamp(),
    remainingMs: 1_745_000,
    frame: createFrame(1),
  });
  await screen.findByText("Live");
  return viewer;
}

test.each([
  ["remote_control_off_for_organization", "Remote control is off for your organization."],
  ["remote_control_off_in_policy", "Remote control is off in this device’s policy."],
  ["needs_accessibility", "Remote session needs the accessibility service on the device."],
])("disables the button for %s and says why", async (reason, text) => {
  await openDevice({ blockedCommands: [{ type: "startSession", reason }] });

  expect(screen.getByRole("button", { name: "Remote session" })).toBeDisabled();
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("explains how the device user turns on the accessibility service", async () => {
  await openDevice({ capabilities: ["deviceAdmin"] });

  await pressButton("How to turn on the accessibility service");

  expect(screen.getByText("Turn on “Tetherline remote support”.")).toBeOnTheScreen();
});

test("says so when the device is in another session", async () => {
  const { standIn } = await openDevice();
  standIn.failRoute("post", "/devices/{id}/sessions", createProblem(409, "session_in_progress"));

  await pressButton("Remote session");

  expect(await screen.findByText(/already in a remote session/)).toBeOnTheScreen();
});

test("counts down while the device shows the prompt", async () => {
  const { updateSession } = await openViewer();

  await updateSession({ promptedAt: createTimestamp(), remainingMs: 42_000 });

  expect(await screen.findByLabelText("42 seconds left")).toBeOnTheScreen();
});

test("withdraws the request when the administrator goes back", async () => {
  const { standIn } = await openViewer();

  await pressButton("Back");

  expect(screen.queryByText("Contacting the device")).toBeNull();
  expect(standIn.state.sessions[0].endReason).toBe("endedByAdmin");
});

test("asks again after a denial", async () => {
  const { standIn, updateSession } = await openViewer();
  await updateSession({ state: "denied", endReason: "denied", endedAt: createTimestamp() });
  await screen.findByText("Request denied");

  await pressButton("Ask again");

  expect(await screen.findByText("Contacting the device")).toBeOnTheScreen();
  expect(standIn.state.sessions.map(({ state }) => state)).toEqual(["requested", "denied"]);
});

test("shows the time that is left", async () => {
  await openLiveViewer();

  expect(screen.getByText("29:05 left")).toBeOnTheScreen();
});

test("keeps the previous frame while the next one loads", async () => {
  const { updateSession } = await openLiveViewer();

  await updateSession({ frame: createFrame(2) });

  expect(listFrameUris()).toEqual(["/9j/1", "/9j/2"]);
});

test("drops the previous frame when the next one has loaded", async () => {
  const { updateSession } = await openLiveViewer();
  await updateSession({ frame: createFrame(2) });

  await fireEvent(screen.getAllByTestId("remote-frame")[1], "load");

  expect(listFrameUris()).toEqual(["/9j/2"]);
});

test("sends a tap as fractions of the displayed frame", async () => {
  const { listInputs } = await openLiveViewer();
  await fireEvent(screen.getByTestId("remote-screen-area"), "layout", {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });
  const remoteScreen = screen.getByRole("img", { name: /^Screen of / });
  const touch = { locationX: 50, locationY: 300, pageX: 145, pageY: 420 };

  await fireEvent(remoteScreen, "responderGrant", { nativeEvent: { ...touch, timestamp: 1_000 } });
  await fireEvent(remoteScreen, "responderRelease", { nativeEvent: { ...touch, timestamp: 1_090 } });

  expect(listInputs()).toEqual([{ type: "tap", point: { x: 0.25, y: 0.75 }, durationMs: 90, rotation: 0 }]);
});

test("sends a tap whose events arrive without a render between them", async () => {
  const { listInputs } = await openLiveViewer();
  await fireEvent(screen.getByTestId("remote-screen-area"), "layout", {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });
  const { props } = screen.getByRole("img", { name: /^Screen of / });
  const event = { nativeEvent: { locationX: 50, locationY: 300, pageX: 145, pageY: 420, timestamp: 1_000 } };

  await act(() => {
    props.onResponderGrant(event);
    props.onResponderMove(event);
    props.onResponderRelease(event);
  });

  expect(listInputs()).toMatchObject([{ type: "tap" }]);
});

test("sends Back, Home and Recents", async () => {
  const { listInputs } = await openLiveViewer();

  for (const label of ["Back", "Home", "Recents"]) await pressButton(`${label} on the device`);

  expect(listInputs().map(({ key }) => key)).toEqual(["back", "home", "recents"]);
});

test("sends input with the server's time of the latest poll", async () => {
  const { standIn, updateSession } = await openLiveViewer();
  await updateSession({ viewedAt: 1_234 });

  await pressButton("Home on the device");

  expect(standIn.requests.findLast(({ method }) => method === "post").query).toEqual({ viewedAt: "1234" });
});

test("removes the frame when the device user stops the session", async () => {
  const { updateSession } = await openLiveViewer();

  await updateSession({ state: "ended", endReason: "stoppedByUser", endedAt: createTimestamp(45_000) });

  expect(await screen.findByText("The device user stopped it. The screen was shared for 45 s.")).toBeOnTheScreen();
  expect(listFrameUris()).toEqual([]);
});

test("hides the frame and disables input while the server is unreachable", async () => {
  const { standIn, advanceClock } = await openLiveViewer();
  standIn.setReachable(false);

  await advanceClock(500);

  expect(await screen.findByText("Reconnecting")).toBeOnTheScreen();
  expect(listFrameUris()).toEqual([]);
  expect(screen.getByRole("button", { name: "Home on the device" })).toBeDisabled();
});

test("tells a screen reader that the screen is hidden", async () => {
  const { updateSession } = await openLiveViewer();

  await updateSession({ frame: { ...createFrame(2), jpegBase64: null } });

  expect(screen.getByRole("img", { name: /Screen is hidden$/ })).toBeOnTheScreen();
});

test("keeps a live session on Back until that is confirmed", async () => {
  const { standIn } = await openLiveViewer();

  await pressButton("Back");

  expect(standIn.state.sessions[0].state).toBe("active");
});

test("ends a live session when Back is confirmed", async () => {
  const { standIn } = await openLiveViewer();
  await pressButton("Back");

  await pressButton("End session");

  expect(standIn.state.sessions[0].state).toBe("ended");
});
