import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { IconName } from "../Model/iconName.ts";
import { spacing, typeScale, type ColorName } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { Icon } from "./Icon.tsx";

type Props = {
  icon: IconName;
  iconColor?: ColorName;
  text: string;
  textColor?: ColorName;
  variant?: "body" | "secondary";
};

/** A short text with a small icon beside its first line. */
export function BulletPoint({ icon, iconColor, text, textColor, variant = "body" }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = typeScale[variant];
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: lineHeight * fontScale }]}>
        <Icon name={icon} size={fontSize + 3} color={iconColor} />
      </View>
      <AppText variant={variant} color={textColor} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  icon: { justifyContent: "center" },
  text: { flex: 1 },
});
