import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii, type Theme } from "../Model/theme.ts";
import { ListRow, type ListRowProps } from "./ListRow.tsx";
import { useStyles } from "./useTheme.ts";

type Props = Pick<
  ListRowProps,
  "title" | "description" | "descriptionColor" | "icon" | "pending" | "disabled" | "disabledReason"
> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch. Its graphic is drawn here because the platform's switch predates Material 3. */
export function SwitchRow({ value, onChange, ...rowProps }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const isDisabled = Boolean(rowProps.disabled || rowProps.disabledReason);
  return (
    <ListRow
      {...rowProps}
      role="switch"
      accessibilityLabel={rowProps.disabledReason ? undefined : rowProps.title}
      accessibilityHint={rowProps.disabledReason ? undefined : rowProps.description}
      checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn, isDisabled && styles.disabled]}>
          <View style={value ? styles.thumbOn : styles.thumbOff} />
        </View>
      }
    />
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    track: {
      width: 48,
      height: 28,
      justifyContent: "center",
      borderRadius: radii.pill,
      borderWidth: 2,
      borderColor: theme.neutral,
      backgroundColor: theme.neutralContainer,
    },
    trackOn: { alignItems: "flex-end", borderColor: theme.primary, backgroundColor: theme.primary },
    thumbOff: { width: 14, height: 14, marginLeft: 5, borderRadius: radii.pill, backgroundColor: theme.neutral },
    thumbOn: { width: 20, height: 20, marginRight: 2, borderRadius: radii.pill, backgroundColor: theme.onPrimary },
    disabled: { opacity: 0.4 },
  });
