import { useState, type ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { AppText } from "../../../Components/AppText.tsx";
import { useStyles } from "../../../Components/useTheme.ts";
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from "../../../Model/signInInput.ts";
import { radii, spacing, type Theme } from "../../../Model/theme.ts";

type Props = { code: string; onChange: (code: string) => void; error: string | null };

/** One invisible input lies over the digit cells, so that paste, autofill and screen readers see a single field. */
export function CodeField({ code, onChange, error }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                isFocused && index === code.length && styles.activeCell,
                error !== null && styles.invalidCell,
              ]}
            >
              <AppText variant="numeral" compact>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Sign-in code"
          value={code}
          onChangeText={(text) => onChange(extractSignInCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
      {error !== null && (
        <AppText variant="secondary" color="error" role="alert" aria-live="polite">
          {error}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    cells: { flexDirection: "row", gap: spacing.sm },
    cell: {
      flex: 1,
      minHeight: 60,
      alignItems: "center",
      justifyContent: "center",
      borderWidth: 1,
      borderColor: theme.outline,
      borderRadius: radii.tile,
      backgroundColor: theme.surface,
    },
    activeCell: { borderWidth: 2, borderColor: theme.primary },
    invalidCell: { borderColor: theme.error },
    // Android's accessibility and autofill services skip a view whose opacity is 0. With tiny text, a tap anywhere
    // puts the cursor at the end.
    input: { position: "absolute", inset: 0, opacity: 0.02, color: theme.surface, fontSize: 1 },
  });
