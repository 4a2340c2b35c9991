import { expect, jest, test } from "@jest/globals";
import { render, screen, userEvent } from "@testing-library/react-native";
import { Text } from "react-native";
import { ErrorBoundary } from "./ErrorBoundary.tsx";

test("Retry renders a screen again after it failed", async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const readTitle = jest.fn((): string => {
    throw new Error("Rendering failed.");
  });
  const Title = () => <Text>{readTitle()}</Text>;
  await render(
    <ErrorBoundary>
      <Title />
    </ErrorBoundary>,
  );
  readTitle.mockReturnValue("Devices");

  await userEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(screen.getByText("Devices")).toBeOnTheScreen();
});
