import { getEntry, openDirectories, test } from "./support/fileBrowser.ts";
import { expect } from "./support/fixtures.ts";
import { getButton, pressBack } from "./support/steps.ts";

test("Back in the file browser opens the parent directory", async ({ page }) => {
  await openDirectories(page, "Documents");
  await expect(getEntry(page, "Site 4")).toBeVisible();

  await pressBack(page);

  await expect(getEntry(page, "Pictures")).toBeVisible();
});

test("Back closes an open sheet and leaves the directory open", async ({ page }) => {
  await openDirectories(page, "Documents");
  await getButton(page, "Actions for Site 4").click();
  await expect(page.getByRole("dialog")).toBeVisible();

  await pressBack(page);

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(getEntry(page, "Site 4")).toBeVisible();
});
