import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { AlertNotificationRoot } from "react-native-alert-notification";
import { PaperProvider } from "react-native-paper";
import { useSettingsStore } from "../Model/settingsStore.ts";
import { darkTheme, lightTheme } from "../Model/theme.ts";
import { createPaperTheme } from "./libraryThemes.ts";
import { ThemeContext } from "./useTheme.ts";

// `useToast` styles the text as the whole toast, so the library's square frame around it stays invisible.
const TOAST_FRAME_COLORS = {
  label: "transparent",
  card: "transparent",
  overlay: "transparent",
  success: "transparent",
  danger: "transparent",
  warning: "transparent",
  info: "transparent",
};

/** Provides the theme that the settings select to the app, Paper, the toasts and the status bar. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const preference = useSettingsStore((settings) => settings.themePreference);
  const systemScheme = useColorScheme();
  const theme = (preference === "system" ? systemScheme : preference) === "dark" ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={createPaperTheme(theme)}>
        <AlertNotificationRoot colors={[TOAST_FRAME_COLORS, TOAST_FRAME_COLORS]}>
          <>
            <StatusBar style={theme.isDark ? "light" : "dark"} />
            {children}
          </>
        </AlertNotificationRoot>
      </PaperProvider>
    </ThemeContext>
  );
}
