import { expect, type Locator, type Page } from "@playwright/test";
import { getButton, openDevice, openTab } from "./steps.ts";

/** Its label lists the name, the version, and whatever else the row shows. */
export function getAppRow(page: Page, label: string): Locator {
  return page.getByRole("button", { name: `${label} · ` });
}

export async function openCatalog(page: Page): Promise<void> {
  await openTab(page, "Apps");
}

export async function openDeviceApps(page: Page, deviceName: string): Promise<void> {
  await openDevice(page, deviceName);
  await getButton(page, "Apps").click();
  await expect(page.getByRole("heading", { name: "Apps", exact: true })).toBeVisible();
}

/** Presses `control`, which opens the document picker, and chooses a file with `content`. */
export async function chooseFile(page: Page, control: Locator, name: string, content: Buffer): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), control.click()]);
  await fileChooser.setFiles({ name, mimeType: "application/octet-stream", buffer: content });
}

/** From the catalog to the editor, with the file's upload under way. */
export async function chooseInstaller(page: Page, name: string, content: Buffer): Promise<void> {
  await getButton(page, "Add app").click();
  await chooseFile(page, page.getByRole("menuitem", { name: /^Installer file/ }), name, content);
}

export async function addSetting(page: Page, key: string, value: string): Promise<void> {
  await getButton(page, "Add setting").click();
  await page.getByRole("textbox", { name: "Key" }).fill(key);
  await page.getByRole("textbox", { name: "Value" }).fill(value);
  await getButton(page, "Done").click();
}
