import type { ReactNode } from "react";
import { StyleSheet, View, type Role } from "react-native";
import type { IconName } from "../Model/iconName.ts";
import { spacing, type ColorName, type Theme } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { Icon } from "./Icon.tsx";
import { Spinner } from "./Spinner.tsx";
import { Touchable } from "./Touchable.tsx";
import { useStyles } from "./useTheme.ts";

export type ListRowProps = {
  title: string;
  description?: string;
  descriptionColor?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces the icon, for example with an `IconTile`. */
  leading?: ReactNode;
  /** Passive content at the end, such as a `StatusChip`. */
  trailing?: ReactNode;
  /** A control at the end with its own touch target, such as a `Menu` or `Stepper`. */
  action?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Undefined outside a selection mode, in which the row ends with a check circle. */
  selected?: boolean;
  /** Shows a spinner and ignores presses. */
  pending?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** Disables the row and replaces its description. */
  disabledReason?: string | null;
  /** Defaults to 2. */
  titleLineCount?: number;
  role?: Role;
  /** The state of a row whose role is `switch`, `radio` or `checkbox`. */
  checked?: boolean;
  /** Defaults to the title and the description. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
};

export function ListRow(props: ListRowProps): ReactNode {
  const { title, action, onPress, onLongPress, selected, pending, disabledReason } = props;
  const styles = useStyles(createStyles);
  const isDisabled = Boolean(props.disabled || disabledReason);
  const description = disabledReason ?? props.description;
  const contentStyle = [styles.content, action ? styles.contentBeforeAction : null];
  const content = <RowContent {...props} description={description} disabled={isDisabled} />;
  return (
    <View style={[styles.row, selected && styles.selected]}>
      {onPress || onLongPress ? (
        <Touchable
          label={props.accessibilityLabel ?? (description ? `${title}, ${description}` : title)}
          accessibilityHint={props.accessibilityHint}
          role={props.role}
          onPress={onPress}
          onLongPress={onLongPress}
          disabled={isDisabled || pending}
          aria-checked={props.checked}
          aria-selected={selected}
          aria-busy={pending}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

function RowContent(props: ListRowProps): ReactNode {
  const { title, description, icon, leading, trailing, chevron, selected, pending, destructive, disabled } = props;
  const styles = useStyles(createStyles);
  const accentColor = destructive ? "error" : undefined;
  const iconElement = icon && <Icon name={icon} color={disabled ? "disabled" : (accentColor ?? props.iconColor)} />;
  return (
    <>
      {leading ?? iconElement}
      <View style={styles.texts}>
        <AppText
          color={disabled || pending ? "onSurfaceVariant" : accentColor}
          numberOfLines={props.titleLineCount ?? 2}
        >
          {title}
        </AppText>
        {description ? (
          <AppText variant="secondary" color={props.descriptionColor}>
            {description}
          </AppText>
        ) : null}
      </View>
      {pending ? <Spinner /> : trailing}
      {selected !== undefined && (
        <Icon
          name={selected ? "check-circle" : "checkbox-blank-circle-outline"}
          color={selected ? "primary" : "outline"}
        />
      )}
      {chevron && !pending && <Icon name="chevron-right" color={disabled ? "disabled" : "onSurfaceVariant"} />}
    </>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center" },
    selected: { backgroundColor: theme.primaryContainer },
    content: {
      flex: 1,
      minHeight: 56,
      flexDirection: "row",
      alignItems: "center",
      gap: 14,
      paddingHorizontal: 14,
      paddingVertical: 9,
    },
    contentBeforeAction: { paddingRight: spacing.xs },
    texts: { flex: 1 },
    action: { flexDirection: "row", alignItems: "center", paddingRight: 2 },
  });
