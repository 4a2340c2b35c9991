import { expect, test } from "./support/fixtures.ts";
import { getButton, getDeviceRow, getVisibleText, openDevice } from "./support/steps.ts";

test("Back works while a toast is shown", async ({ consolePage, enrollDevice }) => {
  await enrollDevice({ name: "Van 12" });
  await openDevice(consolePage, "Van 12");
  const { x, y, width, height } = await getButton(consolePage, "Back").boundingBox();
  await getButton(consolePage, "Lock").click();
  await expect(getVisibleText(consolePage, /has no passcode/)).toBeInViewport({ ratio: 1 });

  // A locator's click would wait until nothing covers the button.
  await consolePage.mouse.click(x + width / 2, y + height / 2);

  await expect(getDeviceRow(consolePage, "Van 12")).toBeVisible();
});
