import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText.tsx";
import { Icon } from "../../Components/Icon.tsx";
import type { IconName } from "../../Model/iconName.ts";
import { spacing, TOUCH_TARGET_SIZE, type ColorName } from "../../Model/theme.ts";

type Props = { icon: IconName; color?: ColorName; text: string };

/** One statement in a divided card. Unlike the title of a `ListRow`, it is never truncated. */
export function PointRow({ icon, color, text }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
