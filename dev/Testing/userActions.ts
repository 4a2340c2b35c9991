import { act, screen, userEvent } from "@testing-library/react-native";
import { DeviceEventEmitter, type Role } from "react-native";

/** Waits for the control, then presses it. */
export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl("button", name);
}

export async function replaceText(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export function pressAndroidBack(): Promise<void> {
  return act(async () => void DeviceEventEmitter.emit("hardwareBackPress"));
}
