import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "../Model/iconName.ts";
import { getContainerColor, type Tone } from "../Model/theme.ts";
import { Icon } from "./Icon.tsx";
import { Spinner } from "./Spinner.tsx";
import { useTheme } from "./useTheme.ts";

type Props = {
  icon: IconName;
  tone?: Tone;
  /** 40 in rows, 48 for actions, 64 in sheets, 120 as an illustration. */
  size?: number;
  pending?: boolean;
  disabled?: boolean;
};

export function IconTile({ icon, tone = "primary", size = 40, pending, disabled }: Props): ReactNode {
  const theme = useTheme();
  const iconSize = Math.round(size * 0.53);
  const backgroundColor = getContainerColor(theme, disabled ? "neutral" : tone);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.32, backgroundColor },
        // The neutral tint alone barely differs from the page.
        tone === "neutral" && { borderWidth: 1, borderColor: theme.outlineVariant },
      ]}
    >
      {pending ? (
        <Spinner size={iconSize} color={tone} />
      ) : (
        <Icon name={icon} size={iconSize} color={disabled ? "disabled" : tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
