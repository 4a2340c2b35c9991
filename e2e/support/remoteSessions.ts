import { expect, type Locator, type Page } from "@playwright/test";
import type { AdminClient } from "../../dev/Stack/adminClient.ts";
import type { ManagedDevice } from "../../dev/Stack/managedDevice.ts";
import { getButton, openDevice } from "./steps.ts";

export async function setRemoteControlSwitch(admin: AdminClient, remoteControlAllowed: boolean): Promise<void> {
  await admin.api.PATCH("/organization", { body: { remoteControlAllowed } });
}

/** Turns on the organization's switch and the default policy's flag. */
export async function allowRemoteControl(admin: AdminClient): Promise<void> {
  await setRemoteControlSwitch(admin, true);
  await admin.updateDefaultPolicy({ remoteControl: true });
}

/** From Devices to the viewer, once the device shows its prompt. */
export async function requestSession(page: Page, deviceName: string): Promise<void> {
  await openDevice(page, deviceName);
  await getButton(page, "Remote session").click();
  await expect(page.getByRole("heading", { name: "Waiting for an answer" })).toBeVisible();
}

/** Answers for the user of a device that has no page. */
export async function answerPrompt(device: ManagedDevice, decision: "allowed" | "denied"): Promise<void> {
  const { promptStore } = device.runner.getAgent().features.remoteSessions;
  await expect.poll(() => promptStore.getState().prompt).not.toBeNull();
  promptStore.getState().prompt?.answer(decision);
}

export function getRemoteScreen(page: Page): Locator {
  return page.getByRole("img", { name: /^Screen of / });
}

/** From Devices to a live session that shows its first frame. */
export async function startSession(page: Page, device: ManagedDevice): Promise<void> {
  await requestSession(page, device.store.getState().name);
  await answerPrompt(device, "allowed");
  await expect(getRemoteScreen(page)).toBeVisible();
}
