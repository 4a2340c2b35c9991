import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useSettingsStore } from "../Model/settingsStore.ts";
import { darkTheme, lightTheme } from "../Model/theme.ts";
import { createPaperTheme } from "./libraryThemes.ts";
import { ToastHost } from "./ToastHost.tsx";
import { ThemeContext } from "./useTheme.ts";

/** Provides the theme that the settings select to the app, Paper, the toasts and the system bars. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const preference = useSettingsStore((settings) => settings.themePreference);
  const systemScheme = useColorScheme();
  const theme = (preference === "system" ? systemScheme : preference) === "dark" ? darkTheme : lightTheme;
  const barIconStyle = theme.isDark ? "light" : "dark";
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={createPaperTheme(theme)}>
        <StatusBar style={barIconStyle} />
        <NavigationBar style={barIconStyle} />
        {children}
        <ToastHost />
      </PaperProvider>
    </ThemeContext>
  );
}
