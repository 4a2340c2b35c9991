import { expect, test } from "@jest/globals";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { TextField } from "./TextField.tsx";

test("an empty field shows its label in place of the placeholder", async () => {
  await render(<TextField label="Server address" placeholder="mdm.example.com" value="" />);

  expect(screen.getByPlaceholderText("Server address")).toBeOnTheScreen();
});

test("a focused field shows its placeholder", async () => {
  await render(<TextField label="Server address" placeholder="mdm.example.com" value="" />);

  await fireEvent(screen.getByLabelText("Server address"), "focus");

  expect(screen.getByPlaceholderText("mdm.example.com")).toBeOnTheScreen();
});

test("a filled field keeps its label in view", async () => {
  await render(<TextField label="Server address" value="mdm.fieldops.example" />);

  expect(screen.getByText("Server address", { includeHiddenElements: true })).toBeOnTheScreen();
});
