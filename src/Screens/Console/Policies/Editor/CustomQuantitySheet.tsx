import { useState, type ReactNode } from "react";
import { Button } from "../../../../Components/Button.tsx";
import { ButtonRow } from "../../../../Components/ButtonRow.tsx";
import { SegmentedControl } from "../../../../Components/SegmentedControl.tsx";
import { Sheet } from "../../../../Components/Sheet.tsx";
import { TextField } from "../../../../Components/TextField.tsx";
import { POLICY_FIELDS } from "../../../../Model/Policies/policyFields.ts";
import {
  formatQuantityRange,
  parseQuantity,
  POLICY_QUANTITIES,
  type QuantityName,
} from "../../../../Model/Policies/policyQuantities.ts";

type Props = { name: QuantityName; value: number; onSubmit: (value: number) => void; onClose: () => void };

export function CustomQuantitySheet({ name, value, onSubmit, onClose }: Props): ReactNode {
  const { units } = POLICY_QUANTITIES[name];
  const initialUnit = units.findLast(({ size }) => value > 0 && value % size === 0) ?? units[0];
  const [unit, setUnit] = useState(initialUnit);
  const initialText = value > 0 ? String(value / initialUnit.size) : "";
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseQuantity(name, text, unit);

  const submitValue = () => {
    setIsSubmitted(true);
    if ("error" in result) return;
    onClose();
    onSubmit(result.value);
  };
  return (
    <Sheet visible onClose={onClose} title={POLICY_FIELDS[name].label}>
      {units.length > 1 && (
        <SegmentedControl
          label="Unit"
          options={units.map((option) => ({ value: option, label: option.label }))}
          value={unit}
          onChange={setUnit}
        />
      )}
      <TextField
        label={`Number of ${unit.label.toLowerCase()}`}
        value={text}
        onChangeText={setText}
        helper={`From ${formatQuantityRange(name)}`}
        error={isSubmitted && "error" in result ? result.error : null}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus={initialText !== "" && text === initialText}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitValue}
      />
      <ButtonRow>
        <Button variant="tonal" label="Cancel" onPress={onClose} />
        <Button label="Set" onPress={submitValue} />
      </ButtonRow>
    </Sheet>
  );
}
