import { useImperativeHandle, useRef, type ComponentProps, type ComponentRef, type ReactNode, type Ref } from "react";
import { StyleSheet, Text, View, type TextInput as NativeTextInput } from "react-native";
import { TextInput } from "react-native-paper";
import { radii, spacing } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { useSheetAutoFocus } from "./useSheetAutoFocus.ts";
import { useTheme } from "./useTheme.ts";

/** Paper clips the top of a larger floating label. */
const MAX_LABEL_FONT_SCALE = 1.15;

type Input = ComponentRef<typeof NativeTextInput>;

export type TextFieldProps = Omit<ComponentProps<typeof TextInput>, "label" | "error" | "mode" | "theme" | "ref"> & {
  ref?: Ref<Pick<Input, "focus">>;
  label: string;
  helper?: string;
  /** Replaces `helper`. */
  error?: string | null;
  /** Set when the field lies directly on the page instead of on a card or sheet. */
  onPage?: boolean;
};

export function TextField({ ref, label, helper, error, onPage, style, ...inputProps }: TextFieldProps): ReactNode {
  const theme = useTheme();
  const input = useRef<Input>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  useSheetAutoFocus(input);
  return (
    <View>
      <TextInput
        {...inputProps}
        ref={input}
        mode="outlined"
        label={<Text maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>{label}</Text>}
        aria-label={label}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        style={[{ backgroundColor: onPage ? theme.background : theme.surface }, style]}
      />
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
  outline: { borderRadius: radii.tile },
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
