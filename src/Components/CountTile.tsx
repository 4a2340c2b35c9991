import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText.tsx";
import { Icon } from "./Icon.tsx";
import { Touchable } from "./Touchable.tsx";
import { useTheme } from "./useTheme.ts";
import { formatNumber } from "../Model/Text/formatText.ts";
import { getContainerColor, radii, spacing, type Tone } from "../Model/theme.ts";

type Props = {
  label: string;
  /** Undefined until it is loaded. */
  count: number | undefined;
  tone: Tone;
  /** `radio` where exactly one tile is always selected. */
  role?: "checkbox" | "radio";
  /** For the longest label in a row of three: the tile exceeds its third when the label needs more. */
  fitLabel?: boolean;
  selected: boolean;
  onPress: () => void;
};

/** A large number that also selects the items that it counts. */
export function CountTile({ label, count, tone, role = "checkbox", fitLabel, selected, onPress }: Props): ReactNode {
  const theme = useTheme();
  const countText = count === undefined ? "–" : formatNumber(count);
  const backgroundColor = selected ? getContainerColor(theme, tone) : theme.surface;
  return (
    <Touchable
      label={count === undefined ? label : `${countText} ${label}`}
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[
        styles.tile,
        fitLabel ? styles.fitted : styles.flexible,
        { backgroundColor },
        selected && [styles.selected, { outlineColor: theme[tone] }],
      ]}
    >
      <View style={[styles.strip, { backgroundColor: theme[tone] }]} />
      <View style={styles.content}>
        <View style={styles.countLine}>
          <AppText
            variant="numeral"
            color={count === undefined ? "onSurfaceVariant" : tone}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.count}
          >
            {countText}
          </AppText>
          {selected && <Icon name="check-circle" size={18} color={tone} />}
        </View>
        <AppText variant="secondary" compact numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.tile },
  flexible: { flex: 1 },
  fitted: { minWidth: "32%" },
  // The neutral tint alone barely differs from the page.
  selected: { outlineWidth: 1, outlineOffset: -1, outlineStyle: "solid" },
  strip: { height: 4 },
  content: { paddingLeft: spacing.md, paddingRight: spacing.sm, paddingVertical: 10 },
  countLine: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  count: { flexShrink: 1 },
});
