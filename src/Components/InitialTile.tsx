import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getContainerColor, type Tone } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { useTheme } from "./useTheme.ts";

type Props = { label: string; tone?: Tone; size?: number };

/** Shows the first character of `label` in the shape of an `IconTile`, for an app whose icon is not available. */
export function InitialTile({ label, tone = "primary", size = 40 }: Props): ReactNode {
  const theme = useTheme();
  const [initial = ""] = label;
  const backgroundColor = getContainerColor(theme, tone);
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius: size * 0.32, backgroundColor }]}>
      <AppText
        variant="screenTitle"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.46, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
