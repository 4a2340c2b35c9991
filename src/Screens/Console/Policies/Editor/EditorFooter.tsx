import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import type { PolicyInput } from "../../../../Api/policies.ts";
import { useIsOffline } from "../../../../Api/Connection/useApi.ts";
import { AppText } from "../../../../Components/AppText.tsx";
import { Button } from "../../../../Components/Button.tsx";
import { OFFLINE_REASON } from "../../../../Model/Commands/commandBlockers.ts";
import { POLICY_FIELD_NAMES, POLICY_FIELDS } from "../../../../Model/Policies/policyFields.ts";
import { spacing } from "../../../../Model/theme.ts";

type Props = {
  title: string;
  description: string;
  submitLabel: string;
  onSubmit: () => void;
  pending?: boolean;
  disabled?: boolean;
};

/** It names the first invalid field, which may be scrolled out of view. */
export function EditorFooter({ title, description, submitLabel, onSubmit, pending, disabled }: Props): ReactNode {
  const isOffline = useIsOffline();
  const { errors } = useFormState<PolicyInput>();
  const invalidField = POLICY_FIELD_NAMES.find((name) => errors[name]);
  const error = invalidField ? `Check “${POLICY_FIELDS[invalidField].label}”` : errors.root?.message;
  return (
    <View style={styles.footer}>
      <View style={styles.texts} aria-live="polite">
        <AppText>{title}</AppText>
        <AppText variant="secondary" color={error ? "error" : undefined}>
          {error ?? description}
        </AppText>
      </View>
      <Button
        label={isOffline ? OFFLINE_REASON : submitLabel}
        onPress={onSubmit}
        pending={pending}
        disabled={disabled || isOffline}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flex: 1 },
  button: { maxWidth: "60%" },
});
