import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { AlertNotificationRoot } from "react-native-alert-notification";
import { PaperProvider } from "react-native-paper";
import { useSettingsStore } from "../Model/settingsStore.ts";
import { darkTheme, lightTheme, typeScale, type Theme } from "../Model/theme.ts";
import { createPaperTheme } from "./libraryThemes.ts";
import { ThemeContext } from "./useTheme.ts";

/** Provides the theme that the settings select to the app, Paper, the toasts and the status bar. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const preference = useSettingsStore((settings) => settings.themePreference);
  const systemScheme = useColorScheme();
  const theme = (preference === "system" ? systemScheme : preference) === "dark" ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={createPaperTheme(theme)}>
        <AlertNotificationRoot
          theme={theme.isDark ? "dark" : "light"}
          colors={[createToastColors(lightTheme), createToastColors(darkTheme)]}
          toastConfig={{ textBodyStyle: typeScale.body }}
        >
          <>
            <StatusBar style={theme.isDark ? "light" : "dark"} />
            {children}
          </>
        </AlertNotificationRoot>
      </PaperProvider>
    </ThemeContext>
  );
}

// A toast is dark in both themes. Its icon has a white glyph, which needs the light theme's saturated tones.
function createToastColors(theme: Theme) {
  return {
    label: theme.onInverseSurface,
    card: theme.inverseSurface,
    overlay: theme.scrim,
    success: lightTheme.success,
    danger: lightTheme.error,
    warning: lightTheme.warning,
    info: lightTheme.primary,
  };
}
