import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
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
  const submitForm = () => {
    if (!pending) void handleSubmit(({ text }) => onSubmit(text.trim()))();
  };
  return (
    <>
      <FormTextField
        {...inputProps}
        control={control}
        name="text"
        rules={{ validate: (text) => validate?.(text.trim()) ?? true }}
        label={label}
        helper={helper}
        error={error}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ButtonRow>
        <Button variant="tonal" label="Cancel" onPress={onClose} disabled={pending} />
        <Button label={submitLabel} onPress={submitForm} pending={pending} />
      </ButtonRow>
    </>
  );
}
