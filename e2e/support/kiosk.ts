import type { Page } from "@playwright/test";
import { simulatedCryptography } from "../../dev/Simulator/simulatedCryptography.ts";
import type { AdminClient } from "../../dev/Stack/adminClient.ts";
import { hashPin } from "../../src/Model/Policies/kioskPin.ts";
import { expectHeading } from "./agentPhone.ts";
import { openPolicy } from "./policySteps.ts";
import { getButton } from "./steps.ts";

export const EXIT_PIN = "4071";

/** Turns the default policy into a kiosk whose exit PIN is `EXIT_PIN`. */
export async function saveKioskPolicy(
  admin: AdminClient,
  kioskMode: "single" | "multi",
  kioskPackages: string[],
): Promise<void> {
  const kioskExitPinHash = await hashPin(simulatedCryptography, EXIT_PIN);
  await admin.updateDefaultPolicy({ kioskMode, kioskPackages, kioskExitPinHash });
}

export async function openKioskEditor(page: Page): Promise<void> {
  await openPolicy(page);
  await page.getByRole("radiogroup", { name: "Kiosk mode" }).scrollIntoViewIfNeeded();
}

/** The presses are one input sequence, so that a slow machine does not stretch the pauses between them. */
export async function openPinPad(page: Page): Promise<void> {
  await getButton(page, "Home").click({ clickCount: 5 });
  await expectHeading(page, "Exit kiosk mode");
}

export async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) await getButton(page, digit).click();
  await getButton(page, "Enter").click();
}
