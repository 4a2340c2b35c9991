import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import type { Schemas } from "../../../Api/types.ts";
import { Button } from "../../../Components/Button.tsx";
import { ButtonRow } from "../../../Components/ButtonRow.tsx";
import { FormTextField } from "../../../Components/FormTextField.tsx";
import { Sheet } from "../../../Components/Sheet.tsx";
import { validateConfigKey, validateConfigValue } from "../../../Model/Apps/catalogAppForm.ts";

type ConfigEntry = Schemas["ConfigEntry"];

type Props = {
  /** Undefined for a new entry. */
  entry: ConfigEntry | undefined;
  otherEntries: ConfigEntry[];
  onSubmit: (entry: ConfigEntry) => void;
  onClose: () => void;
};

export function ConfigEntrySheet({ entry, otherEntries, onSubmit, onClose }: Props): ReactNode {
  const { control, handleSubmit, setFocus } = useForm({ defaultValues: entry ?? { key: "", value: "" } });
  const submitEntry = handleSubmit(({ key, value }) => onSubmit({ key: key.trim(), value }));
  const footer = (
    <ButtonRow>
      <Button variant="tonal" label="Cancel" onPress={onClose} />
      <Button label="Done" onPress={submitEntry} />
    </ButtonRow>
  );
  return (
    <Sheet visible footer={footer} onClose={onClose} title={entry ? "Edit setting" : "Add setting"}>
      <FormTextField
        control={control}
        name="key"
        validate={(key) => validateConfigKey(key, otherEntries)}
        label="Key"
        helper="Exactly as the app’s maker documents it."
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!entry}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("value")}
      />
      <FormTextField
        control={control}
        name="value"
        validate={validateConfigValue}
        label="Value"
        helper="Text, a whole number, true or false, or a list with commas."
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={Boolean(entry)}
        enterKeyHint="done"
        onSubmitEditing={() => submitEntry()}
      />
    </Sheet>
  );
}
