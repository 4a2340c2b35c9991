import { expect, jest, test } from "@jest/globals";
import { render, screen, userEvent } from "@testing-library/react-native";
import { Button } from "./Button.tsx";
import { ListRow } from "./ListRow.tsx";
import { Stepper } from "./Stepper.tsx";
import { SwitchRow } from "./SwitchRow.tsx";

test("a pending button ignores a press", async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" pending onPress={onPress} />);

  await userEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(onPress).not.toHaveBeenCalled();
});

test("a row with a disabled reason is disabled and states the reason", async () => {
  await render(<ListRow title="Rename" description="Van 7" disabledReason="Offline" onPress={jest.fn()} />);

  expect(screen.getByRole("button", { name: "Rename, Offline" })).toBeDisabled();
});

test("pressing a switch row reports the opposite value", async () => {
  const onChange = jest.fn();
  await render(<SwitchRow title="Camera" value onChange={onChange} />);

  await userEvent.press(screen.getByRole("switch", { name: "Camera", checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test("a switch row gives screen readers its description", async () => {
  await render(<SwitchRow title="Camera" description="Allowed in every app" value onChange={jest.fn()} />);

  expect(screen.getByHintText("Allowed in every app")).toBeOnTheScreen();
});

test("a stepper clamps a step to its maximum", async () => {
  const onChange = jest.fn();
  await render(<Stepper label="length" value={15} min={0} max={16} step={5} onChange={onChange} />);

  await userEvent.press(screen.getByRole("button", { name: "Increase length" }));

  expect(onChange).toHaveBeenCalledWith(16);
});
