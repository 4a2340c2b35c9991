import { expect, jest, test } from "@jest/globals";
import { act, screen, userEvent } from "@testing-library/react-native";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";

async function showPrompt() {
  const app = await renderApp({ mode: "agent" });
  await screen.findByText("Enroll this device");
  const prompt = { adminEmail: "support@fieldops.example", deadline: app.clock.now() + 60_000, answer: jest.fn() };
  await act(async () => app.getAgent().features.remoteSessions.promptStore.setState({ prompt }));
  return { ...app, prompt };
}

test("names the administrator", async () => {
  await showPrompt();

  expect(screen.getByText("support@fieldops.example")).toBeOnTheScreen();
});

test("counts down the seconds", async () => {
  const { advanceClock } = await showPrompt();

  await advanceClock(15_000);

  expect(screen.getByLabelText("45 seconds left")).toBeOnTheScreen();
});

test.each([
  ["Allow", "allowed"],
  ["Deny", "denied"],
])("%s answers the request", async (label, decision) => {
  const { prompt } = await showPrompt();

  await userEvent.press(screen.getByRole("button", { name: label }));

  expect(prompt.answer.mock.calls).toEqual([[decision]]);
});
