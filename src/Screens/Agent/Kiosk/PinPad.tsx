import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../Components/AppText.tsx";
import { Icon } from "../../../Components/Icon.tsx";
import { Touchable } from "../../../Components/Touchable.tsx";
import { useStyles } from "../../../Components/useTheme.ts";
import { PIN_LIMITS } from "../../../Model/Policies/kioskPin.ts";
import { radii, spacing, type Theme } from "../../../Model/theme.ts";
import { useServices } from "../../../Services/ServicesContext.ts";

const DIGIT_ROWS = ["123", "456", "789"];

type Props = { pin: string; onChange: (pin: string) => void; onSubmit: () => void; disabled: boolean };

/** It has an Enter key, because the hash does not tell the PIN's length. */
export function PinPad({ pin, onChange, onSubmit, disabled }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const canDelete = !disabled && pin !== "";
  const canSubmit = !disabled && pin.length >= PIN_LIMITS.minLength;

  const appendDigit = (digit: string) => {
    haptics.signalSelection();
    onChange((pin + digit).slice(0, PIN_LIMITS.maxLength));
  };
  const renderDigit = (digit: string) => (
    <Touchable
      key={digit}
      label={digit}
      onPress={() => appendDigit(digit)}
      disabled={disabled}
      style={[styles.key, styles.digitKey]}
    >
      <AppText variant="numeral" color={disabled ? "disabled" : "onSurface"} style={styles.digit}>
        {digit}
      </AppText>
    </Touchable>
  );
  return (
    <View style={styles.pad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable
          label="Delete last digit"
          onPress={() => onChange(pin.slice(0, -1))}
          disabled={!canDelete}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={26} color={canDelete ? "onSurface" : "disabled"} />
        </Touchable>
        {renderDigit("0")}
        <Touchable
          label="Enter"
          onPress={onSubmit}
          disabled={!canSubmit}
          style={[styles.key, canSubmit ? styles.enterKey : styles.disabledEnterKey]}
        >
          <Icon name="arrow-right" size={28} color={canSubmit ? "onPrimary" : "disabled"} />
        </Touchable>
      </View>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    pad: { width: "100%", maxWidth: 330, alignSelf: "center", gap: spacing.md },
    row: { flexDirection: "row", gap: spacing.md },
    key: { flex: 1, minHeight: 68, alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
    digitKey: { backgroundColor: theme.surface },
    digit: { fontWeight: "500" },
    enterKey: { backgroundColor: theme.primary },
    disabledEnterKey: { backgroundColor: theme.outlineVariant },
  });
