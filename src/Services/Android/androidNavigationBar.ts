import { NavigationBar } from "expo-navigation-bar";

/**
 * Call this for each new activity. expo-navigation-bar skips a style that equals the last one it set, even if that was
 * on an earlier activity. Setting both styles makes its record match this activity before the theme's style follows.
 */
export function resetNavigationBarStyle(): void {
  NavigationBar.setStyle("dark");
  NavigationBar.setStyle("light");
}
