import { expect, jest, test } from "@jest/globals";
import { render, screen, userEvent } from "@testing-library/react-native";
import { ConfirmSheet } from "./ConfirmSheet.tsx";
import { PromptSheet } from "./PromptSheet.tsx";

function createPrompt(props) {
  return (
    <PromptSheet
      visible
      title="Rename"
      label="Name"
      submitLabel="Save"
      onClose={jest.fn()}
      onSubmit={jest.fn()}
      {...props}
    />
  );
}

test("a pending confirmation stays open after a tap outside", async () => {
  const onClose = jest.fn();
  await render(
    <ConfirmSheet
      visible
      pending
      icon="delete"
      title="Delete?"
      message="It is lost."
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onClose={onClose}
    />,
  );

  await userEvent.press(screen.getByRole("button", { name: "Close sheet" }));

  expect(onClose).not.toHaveBeenCalled();
});

test("a prompt submits trimmed text", async () => {
  const onSubmit = jest.fn();
  await render(createPrompt({ initialValue: "  Van 7 ", onSubmit }));

  await userEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(onSubmit).toHaveBeenCalledWith("Van 7");
});

test("a prompt shows the validation message instead of submitting", async () => {
  const onSubmit = jest.fn();
  await render(createPrompt({ validate: () => "Enter a name.", onSubmit }));

  await userEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test("a prompt hides the refusal of a submitted text once the text is edited", async () => {
  await render(createPrompt({ initialValue: "Van 7" }));
  await userEvent.press(screen.getByRole("button", { name: "Save" }));
  await screen.rerender(createPrompt({ initialValue: "Van 7", error: "That name is taken." }));
  expect(screen.getByText("That name is taken.")).toBeOnTheScreen();

  await userEvent.type(screen.getByLabelText("Name"), "b");

  expect(screen.queryByText("That name is taken.")).toBeNull();
});

test("a reopened prompt starts from its initial value", async () => {
  await render(createPrompt({ initialValue: "Van 7" }));
  await userEvent.type(screen.getByLabelText("Name"), " draft");

  await screen.rerender(createPrompt({ initialValue: "Van 7", visible: false }));
  await screen.rerender(createPrompt({ initialValue: "Van 7" }));

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Van 7");
});

test("a prompt selects its initial value on focus", async () => {
  await render(createPrompt({ initialValue: "Van 7" }));

  expect(screen.getByLabelText("Name")).toHaveProp("selectTextOnFocus", true);
});

test.each(["", "Van 7"])("a prompt that started with %j does not select typed text on focus", async (initialValue) => {
  await render(createPrompt({ initialValue }));

  await userEvent.type(screen.getByLabelText("Name"), "b");

  expect(screen.getByLabelText("Name")).toHaveProp("selectTextOnFocus", false);
});
