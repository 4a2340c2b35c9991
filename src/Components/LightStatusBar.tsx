import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

/** Light status bar icons while the screen is focused. A screen lower in the stack stays mounted and must not set them. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
