import { screen, userEvent } from "@testing-library/react-native";
import type { Command, DeviceDetail } from "../../src/Api/types.ts";
import { createCommand, createDevice } from "../StandIn/fixtures.ts";
import { renderApp, type RenderedApp } from "./renderApp.tsx";

/** Renders the console with one device and its `commands`, newest first, and opens the device's detail screen. */
export async function openDevice(
  fields: Partial<DeviceDetail> = {},
  commands: Partial<Command>[] = [],
): Promise<RenderedApp & { device: DeviceDetail }> {
  const device = createDevice(fields);
  const app = await renderApp({
    state: {
      devices: [device],
      commands: commands.map((command) => createCommand({ ...command, deviceId: device.id })),
    },
  });
  await userEvent.press(await screen.findByText(device.name));
  // The menu appears once the detail has replaced the list's copy of the device.
  await screen.findByRole("button", { name: "More actions" });
  return { ...app, device };
}
