import { createContext, use } from "react";
import { lightTheme, type Theme } from "../Model/theme.ts";

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns the styles of `createStyles` for the current theme. The React Compiler memoizes the call. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return createStyles(theme);
}
