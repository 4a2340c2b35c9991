import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import type { Theme } from "../Model/theme.ts";

export function createPaperTheme(theme: Theme): MD3Theme {
  const base = theme.isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: theme.primary,
      onPrimary: theme.onPrimary,
      primaryContainer: theme.primaryContainer,
      onPrimaryContainer: theme.primary,
      secondaryContainer: theme.primaryContainer,
      onSecondaryContainer: theme.primary,
      background: theme.background,
      onBackground: theme.onSurface,
      surface: theme.surface,
      onSurface: theme.onSurface,
      surfaceVariant: theme.neutralContainer,
      onSurfaceVariant: theme.onSurfaceVariant,
      outline: theme.outline,
      outlineVariant: theme.outlineVariant,
      error: theme.error,
      onError: theme.onError,
      errorContainer: theme.errorContainer,
      backdrop: theme.scrim,
    },
  };
}

export function createNavigationTheme(theme: Theme): NavigationTheme {
  return {
    dark: theme.isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: theme.primary,
      background: theme.background,
      card: theme.surface,
      text: theme.onSurface,
      border: theme.outlineVariant,
      notification: theme.error,
    },
  };
}
