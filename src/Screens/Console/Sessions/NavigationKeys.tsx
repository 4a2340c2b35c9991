import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../Components/AppText.tsx";
import { Icon } from "../../../Components/Icon.tsx";
import { Touchable } from "../../../Components/Touchable.tsx";
import type { IconName } from "../../../Model/iconName.ts";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../../../Model/theme.ts";
import type { NavigationKey } from "../../../Services/ScreenSharing.ts";

const KEYS: { key: NavigationKey; label: string; icon: IconName }[] = [
  { key: "back", label: "Back", icon: "triangle-outline" },
  { key: "home", label: "Home", icon: "circle-outline" },
  { key: "recents", label: "Recents", icon: "square-rounded-outline" },
];

type Props = { disabled: boolean; onPress: (key: NavigationKey) => void };

/** The remote device's three navigation buttons. */
export function NavigationKeys({ disabled, onPress }: Props): ReactNode {
  return (
    <View style={styles.bar}>
      {KEYS.map(({ key, label, icon }) => (
        <Touchable
          key={key}
          label={`${label} on the device`}
          onPress={() => onPress(key)}
          disabled={disabled}
          style={styles.key}
        >
          <View style={key === "back" && styles.pointingLeft}>
            <Icon name={icon} size={22} color={disabled ? "disabled" : "primary"} />
          </View>
          <AppText variant="caption" color={disabled ? "disabled" : "onSurface"}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes back part of the footer's padding, which the device's screen needs more.
  bar: { flexDirection: "row", gap: spacing.sm, marginVertical: -6 },
  pointingLeft: { transform: [{ rotate: "-90deg" }] },
  key: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radii.card,
  },
});
