import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import type { IconName } from "../Model/iconName.ts";
import type { ColorName } from "../Model/theme.ts";
import { useTheme } from "./useTheme.ts";

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: screen readers skip it, so the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = "onSurfaceVariant" }: Props): ReactNode {
  const theme = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={theme[color]} aria-hidden />;
}
