import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";
import { radii, spacing } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { useTheme } from "./useTheme.ts";

export type TextFieldProps = Omit<ComponentProps<typeof TextInput>, "label" | "error" | "mode" | "theme"> & {
  label: string;
  helper?: string;
  /** Replaces `helper`. */
  error?: string | null;
  /** Set when the field lies directly on the page instead of on a card or sheet. */
  onPage?: boolean;
};

export function TextField({ label, helper, error, onPage, style, ...inputProps }: TextFieldProps): ReactNode {
  const theme = useTheme();
  return (
    <View>
      <TextInput
        {...inputProps}
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        style={[{ backgroundColor: onPage ? theme.background : theme.surface }, style]}
      />
      {error ? (
        <AppText variant="secondary" color="error" role="alert" style={styles.message}>
          {error}
        </AppText>
      ) : null}
      {!error && helper ? (
        <AppText variant="secondary" style={styles.message}>
          {helper}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.tile },
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
