import { expect, test } from "@jest/globals";
import { render, screen } from "@testing-library/react-native";
import { AppText } from "./AppText.tsx";

test.each([
  ["polite", "polite"],
  ["off", "none"],
])("aria-live %s reaches Android as the live region %s", async (ariaLive, expected) => {
  await render(<AppText aria-live={ariaLive}>Enter a name.</AppText>);

  expect(screen.getByText("Enter a name.")).toHaveProp("accessibilityLiveRegion", expected);
});
