import { mkdir, truncate, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Locator, Page } from "@playwright/test";
import { addSampleFiles } from "../../dev/Simulator/Files/sampleFiles.ts";
import { enrollRunningDevice, startDevice, type ManagedDevice } from "../../dev/Stack/managedDevice.ts";
import { expect, test as baseTest } from "./fixtures.ts";
import { getButton, openDevice } from "./steps.ts";

const DEVICE_NAME = "Dock 3 scanner";

/** `page` shows the root of `device`, a simulated device with sample files whose real agent runs in the test. */
export const test = baseTest.extend<{ device: ManagedDevice }>({
  async device({ admin }, provide) {
    const device = await startDevice({ state: { name: DEVICE_NAME, model: "Zebra TC58" } });
    addSampleFiles(device.fileTree, Date.now());
    await provide({ ...device, id: await enrollRunningDevice(admin, device, {}) });
    await device.runner.stop();
  },
  async page({ device: _, openConsole }, provide) {
    const page = await openConsole();
    await openFiles(page);
    await provide(page);
  },
});

/** From Devices to the root of the storage. */
export async function openFiles(page: Page): Promise<void> {
  await openDevice(page, DEVICE_NAME);
  await getButton(page, "Files").click();
  await expect(getEntry(page, "Documents")).toBeVisible();
}

/** The row of an entry that has no operation on it. */
export function getEntry(page: Page, name: string): Locator {
  return page.getByRole("button", { name: `${name}, f` });
}

export async function openDirectories(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await getEntry(page, name).click();
}

export async function chooseEntryAction(page: Page, name: string, action: string): Promise<void> {
  await getButton(page, `Actions for ${name}`).click();
  await page.getByRole("menuitem", { name: action }).click();
}

export async function createDirectory(page: Page, name: string): Promise<void> {
  await getButton(page, "New folder").click();
  await page.getByLabel("Folder name").fill(name);
  await getButton(page, "Create").click();
}

export async function renameEntry(page: Page, name: string, newName: string): Promise<void> {
  await chooseEntryAction(page, name, "Rename");
  await page.getByRole("textbox", { name: "Name" }).fill(newName);
  await getButton(page, "Rename").click();
}

/** Uploads files by name. A number stands for that many zero bytes. */
export async function uploadFiles(page: Page, files: Record<string, Buffer | string | number>): Promise<void> {
  const directory = test.info().outputPath("picked");
  await mkdir(directory, { recursive: true });
  for (const [name, content] of Object.entries(files)) {
    await writeFile(path.join(directory, name), typeof content === "number" ? "" : content);
    if (typeof content === "number") await truncate(path.join(directory, name), content);
  }
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), getButton(page, "Upload").click()]);
  await chooser.setFiles(Object.keys(files).map((name) => path.join(directory, name)));
}

export async function selectByLongPress(page: Page, name: string): Promise<void> {
  await getEntry(page, name).hover();
  await page.mouse.down();
  await expect(page.getByRole("heading", { name: "1 selected" })).toBeVisible();
  await page.mouse.up();
}
