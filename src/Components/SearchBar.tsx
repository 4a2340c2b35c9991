import type { ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { radii, spacing, TOUCH_TARGET_SIZE, type Theme } from "../Model/theme.ts";
import { Icon } from "./Icon.tsx";
import { IconButton } from "./IconButton.tsx";
import { useStyles, useTheme } from "./useTheme.ts";

type Props = {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
  autoFocus?: boolean;
};

export function SearchBar(props: Props): ReactNode {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.bar}>
      <Icon name="magnify" size={24} />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={props.placeholder}
        placeholderTextColor={theme.onSurfaceVariant}
        cursorColor={theme.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {props.value !== "" && <IconButton icon="close" label="Clear search" onPress={() => props.onChangeText("")} />}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      alignItems: "center",
      paddingLeft: 14,
      borderRadius: radii.pill,
      backgroundColor: theme.surface,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGET_SIZE,
      paddingHorizontal: spacing.md,
      fontSize: 16,
      color: theme.onSurface,
      outlineStyle: "solid",
      outlineWidth: 0,
    },
  });
