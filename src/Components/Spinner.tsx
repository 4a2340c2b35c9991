import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import type { ColorName } from "../Model/theme.ts";
import { useTheme } from "./useTheme.ts";

type Props = { size?: number; color?: ColorName; label?: string };

export function Spinner({ size = 22, color = "primary", label = "In progress" }: Props): ReactNode {
  const theme = useTheme();
  return <ActivityIndicator size={size} color={theme[color]} role="progressbar" aria-label={label} />;
}
