import { expect, type Locator, type Page } from "@playwright/test";
import type { TestServer } from "../../dev/Stack/testServer.ts";

/** A string matches the whole label. Screens below the top one stay in the page, but have no role. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

/** Matches text on the top screen only. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

/** Its label lists the name, the model, the status, the compliance, the last check-in and the battery level. */
export function getDeviceRow(page: Page, deviceName: string): Locator {
  return page.getByRole("button", { name: `${deviceName} · ` });
}

/** In the preview, Escape reaches sheets and `useBackHandler` as Android's Back does. */
export async function pressBack(page: Page): Promise<void> {
  await page.keyboard.press("Escape");
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

export async function openDevice(page: Page, deviceName: string): Promise<void> {
  await getDeviceRow(page, deviceName).click();
  await expect(getButton(page, "Lock")).toBeVisible();
}

/** Chooses an item in the menu of the screen's header. */
export async function chooseMenuItem(page: Page, label: string): Promise<void> {
  await getButton(page, "More actions").click();
  await page.getByRole("menuitem", { name: new RegExp(`^${label}(,|$)`) }).click();
}

/** From a fresh install to the screen that asks for the mailed code. */
export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await getButton(page, /^Console/).click();
  await page.getByRole("textbox", { name: "E-mail address" }).fill(email);
  await getButton(page, "Send code").click();
  await expect(page.getByRole("heading", { name: "Check your e-mail" })).toBeVisible();
}

export async function signInThroughScreens(page: Page, server: TestServer, email: string): Promise<void> {
  await requestSignInCode(page, email);
  await page.getByLabel("Sign-in code").fill(server.mail.getLastCode(email));
}

export async function createOrganizationThroughScreens(page: Page, name: string): Promise<void> {
  await page.getByRole("textbox", { name: "Organization name" }).fill(name);
  await getButton(page, "Create organization").click();
}

/** From Devices to the token's screen. Returns the token as the screen shows it. */
export async function createTokenThroughScreens(page: Page): Promise<string> {
  await getButton(page, "Enroll").click();
  await getButton(page, "Create token").click();
  return page.getByLabel(/^Token \w /).innerText();
}
