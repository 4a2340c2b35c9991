import { createContext, use, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { IconName } from "../Model/iconName.ts";
import { radii, TOUCH_TARGET_SIZE, type ColorName } from "../Model/theme.ts";
import { Icon } from "./Icon.tsx";
import { Spinner } from "./Spinner.tsx";
import { Touchable } from "./Touchable.tsx";

/** The default colour of icon buttons, which a header sets for its actions. */
export const IconButtonColorContext = createContext<ColorName>("onSurfaceVariant");

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  pending?: boolean;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, color, pending, disabled }: Props): ReactNode {
  const defaultColor = use(IconButtonColorContext);
  const iconColor = disabled ? "disabled" : (color ?? defaultColor);
  return (
    <Touchable label={label} onPress={onPress} disabled={disabled || pending} aria-busy={pending} style={styles.button}>
      {pending ? <Spinner color={iconColor} /> : <Icon name={icon} size={24} color={iconColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
