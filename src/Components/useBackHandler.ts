import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useServices } from "../Services/ServicesContext.ts";

/** While `isEnabled` and the screen is focused, Android Back calls `onBack` instead of leaving the screen. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const { backButton } = useServices();
  useFocusEffect(
    useCallback(() => (isEnabled ? backButton.intercept(onBack) : undefined), [backButton, isEnabled, onBack]),
  );
}
