import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { spacing } from "../Model/theme.ts";
import { Button } from "./Button.tsx";
import { ButtonRow } from "./ButtonRow.tsx";
import { FormTextField } from "./FormTextField.tsx";
import { Sheet } from "./Sheet.tsx";
import type { TextFieldProps } from "./TextField.tsx";

type Props = {
  visible: boolean;
  onClose: () => void;
  title: string;
  label: string;
  initialValue?: string;
  helper?: string;
  submitLabel: string;
  /** Returns the message for invalid trimmed `text`, or null. */
  validate?: (text: string) => string | null;
  /** Receives the trimmed text. The caller closes the sheet on success. */
  onSubmit: (text: string) => void;
  pending?: boolean;
  /** Why the submitted text was refused; hidden once the text is edited. */
  error?: string | null;
  inputProps?: Pick<
    TextFieldProps,
    "autoCapitalize" | "autoComplete" | "autoCorrect" | "inputMode" | "secureTextEntry" | "maxLength"
  >;
};

/** Asks for one line of text. */
export function PromptSheet(props: Props): ReactNode {
  const closeUnlessPending = () => {
    if (!props.pending) props.onClose();
  };
  return (
    <Sheet visible={props.visible} onClose={closeUnlessPending} title={props.title}>
      <PromptForm {...props} />
    </Sheet>
  );
}

function PromptForm({
  label,
  initialValue = "",
  helper,
  submitLabel,
  validate,
  onSubmit,
  onClose,
  pending,
  error,
  inputProps,
}: Props): ReactNode {
  const { control, handleSubmit } = useForm({ defaultValues: { text: initialValue } });
  const currentText = useWatch({ control, name: "text" });
  const [submittedText, setSubmittedText] = useState(initialValue);
  const submitText = (text: string) => {
    setSubmittedText(text);
    onSubmit(text.trim());
  };
  const submitForm = () => {
    if (!pending) void handleSubmit(({ text }) => submitText(text))();
  };
  return (
    <>
      <FormTextField
        {...inputProps}
        control={control}
        name="text"
        validate={validate && ((text) => validate(text.trim()))}
        label={label}
        helper={helper}
        error={currentText === submittedText ? error : null}
        autoFocus
        // Typing replaces the initial value, but never what was typed before the field was focused again.
        selectTextOnFocus={initialValue !== "" && currentText === initialValue}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <View style={styles.buttons}>
        <ButtonRow>
          <Button variant="tonal" label="Cancel" onPress={onClose} disabled={pending} />
          <Button label={submitLabel} onPress={submitForm} pending={pending} />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: spacing.xs } });
