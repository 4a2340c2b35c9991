import { BackHandler } from "react-native";
import type { BackButton } from "../BackButton.ts";

export const androidBackButton: BackButton = {
  intercept(onPress) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};
