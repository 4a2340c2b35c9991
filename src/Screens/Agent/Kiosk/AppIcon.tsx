import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { AppText } from "../../../Components/AppText.tsx";
import { useTheme } from "../../../Components/useTheme.ts";
import type { KioskApp } from "./useKioskApps.ts";

/** The app's own icon, or else its initial. */
export function AppIcon({ app, size }: { app: KioskApp; size: number }): ReactNode {
  const theme = useTheme();
  const frame = { width: size, height: size };
  if (app.iconUri !== null) return <Image source={{ uri: app.iconUri }} style={frame} aria-hidden />;
  const [initial = ""] = app.label;
  return (
    <View
      aria-hidden
      style={[styles.tile, frame, { borderRadius: size * 0.32, backgroundColor: theme.primaryContainer }]}
    >
      <AppText
        variant="numeral"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
