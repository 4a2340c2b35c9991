import { expect, type Locator, type Page } from "@playwright/test";
import type { AdminClient } from "../../dev/Stack/adminClient.ts";
import type { TestServer } from "../../dev/Stack/testServer.ts";
import { readData } from "../../src/Api/client.ts";
import type { PolicyInput } from "../../src/Api/policies.ts";
import type { Policy } from "../../src/Api/types.ts";
import { NEW_POLICY_INPUT } from "../../src/Model/Policies/policyDraft.ts";
import { getButton, getDeviceRow, openTab } from "./steps.ts";

/** Longer than React Native's threshold of 500 ms. */
const LONG_PRESS_DURATION_MS = 900;

export function createPolicy(admin: AdminClient, input: Partial<PolicyInput>): Promise<Policy> {
  return readData(admin.api.POST("/policies", { body: { ...NEW_POLICY_INPUT, ...input } }));
}

export async function openPolicy(page: Page, name = "Default policy"): Promise<void> {
  await openTab(page, "Policies");
  await page.getByRole("button", { name: `${name} · ` }).click();
  await expect(getButton(page, "Version history")).toBeVisible();
}

export function getSwitch(page: Page, name: string): Locator {
  return page.getByRole("switch", { name, exact: true });
}

/** A row of a before-and-after list, such as "Camera: from Allowed to Blocked". */
export function getChange(page: Page, description: string): Locator {
  return page.getByRole("group", { name: description, exact: true });
}

/** From the sign-in screen that a rejected session leaves, which has `email` filled in. */
export async function signInAgain(page: Page, server: TestServer, email: string): Promise<void> {
  await getButton(page, "Send code").click();
  await expect(page.getByLabel("Sign-in code")).toBeVisible();
  await page.getByLabel("Sign-in code").fill(server.mail.getLastCode(email));
}

export async function saveDraft(page: Page): Promise<void> {
  await getButton(page, "Review and save").click();
  await getButton(page, "Save").click();
  await expect(page.getByText("No changes", { exact: true })).toBeVisible();
}

export async function startSelection(page: Page, deviceName: string): Promise<void> {
  await getDeviceRow(page, deviceName).click({ delay: LONG_PRESS_DURATION_MS });
  await expect(page.getByRole("heading", { name: "1 selected" })).toBeVisible();
}
