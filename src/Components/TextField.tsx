import { useImperativeHandle, useRef, useState } from "react";
import type { ComponentProps, ComponentRef, ReactNode, Ref } from "react";
import { StyleSheet, View, type TextInput as NativeTextInput } from "react-native";
import { TextInput } from "react-native-paper";
import { radii, spacing } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { useSheetAutoFocus } from "./useSheetAutoFocus.ts";
import { useTheme } from "./useTheme.ts";

/** The space above the outline for the upper half of the label. */
const LABEL_OVERHANG = 6;

type Input = ComponentRef<typeof NativeTextInput>;

export type TextFieldProps = Omit<ComponentProps<typeof TextInput>, "label" | "error" | "mode" | "theme" | "ref"> & {
  ref?: Ref<Pick<Input, "focus">>;
  label: string;
  value: string;
  helper?: string;
  /** Replaces `helper`. */
  error?: string | null;
  /** Set when the field lies directly on the page instead of on a card or sheet. */
  onPage?: boolean;
};

/** Draws the floating label itself, because Paper clips its own above a font scale of 1.15. */
export function TextField({ ref, label, helper, error, onPage, style, ...inputProps }: TextFieldProps): ReactNode {
  const theme = useTheme();
  const input = useRef<Input>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  useSheetAutoFocus(input, inputProps.autoFocus ?? false);
  const backgroundColor = onPage ? theme.background : theme.surface;
  const isLabelFloating = isFocused || inputProps.value !== "";
  const labelColor = isFocused ? "primary" : "onSurfaceVariant";
  return (
    <View style={styles.field}>
      <TextInput
        {...inputProps}
        ref={input}
        mode="outlined"
        aria-label={label}
        placeholder={isLabelFloating ? inputProps.placeholder : label}
        error={Boolean(error)}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        outlineStyle={styles.outline}
        style={[styles.input, { backgroundColor }, style]}
      />
      {isLabelFloating && (
        <View aria-hidden style={[styles.label, { backgroundColor }]}>
          <AppText variant="caption" color={error ? "error" : labelColor} numberOfLines={1}>
            {label}
          </AppText>
        </View>
      )}
      {error ? (
        <AppText variant="secondary" color="error" role="alert" aria-live="polite" style={styles.message}>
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
  field: { paddingTop: LABEL_OVERHANG },
  input: { height: 52 },
  outline: { borderRadius: radii.tile },
  label: {
    position: "absolute",
    top: LABEL_OVERHANG,
    left: spacing.md,
    maxWidth: "90%",
    paddingHorizontal: spacing.xs,
    pointerEvents: "none",
    transform: [{ translateY: "-50%" }],
  },
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
