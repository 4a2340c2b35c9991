import { expect, jest, test } from "@jest/globals";
import { render, waitFor } from "@testing-library/react-native";
import { NavigationBar } from "expo-navigation-bar";
import { resetNavigationBarStyle } from "./androidNavigationBar.ts";

const mockSetStyle = jest.fn(async () => undefined);
jest.mock("expo", () => ({
  requireNativeModule: () => ({ setStyle: (style) => mockSetStyle(style), setHidden: async () => undefined }),
}));

async function openActivity(style) {
  mockSetStyle.mockClear();
  resetNavigationBarStyle();
  const activity = await render(<NavigationBar style={style} />);
  await waitFor(() => expect(mockSetStyle).toHaveBeenLastCalledWith(style));
  return activity;
}

test.each(["light", "dark"])("a second activity receives the %s style of the first", async (style) => {
  const firstActivity = await openActivity(style);
  await firstActivity.unmount();

  await openActivity(style);

  expect(mockSetStyle).toHaveBeenLastCalledWith(style);
});
