import { useState, type ReactNode } from "react";
import { IconTile } from "../../../../../Components/IconTile.tsx";
import { ListRow } from "../../../../../Components/ListRow.tsx";
import { PromptSheet } from "../../../../../Components/PromptSheet.tsx";
import { hashPin, normalizePin, PIN_LIMITS, validatePin } from "../../../../../Model/Policies/kioskPin.ts";
import { POLICY_FIELDS } from "../../../../../Model/Policies/policyFields.ts";
import { useServices } from "../../../../../Services/ServicesContext.ts";

const HELPER_TEXT =
  `${PIN_LIMITS.minLength} to ${PIN_LIMITS.maxLength} digits. Note it down: it can’t be shown again. ` +
  "To enter it on a device, press Home five times in a row.";

type Props = {
  hasSavedPin: boolean;
  hasNewPin: boolean;
  /** Receives the hash; the PIN itself never leaves the sheet. */
  onChange: (pinHash: string) => void;
  error: string | undefined;
};

function describePin({ hasSavedPin, hasNewPin }: Props): string {
  if (hasNewPin) return "New PIN, not saved yet";
  return hasSavedPin ? "Set · press Home five times to enter it" : "Not set";
}

export function ExitPinRow(props: Props): ReactNode {
  const { hasSavedPin, onChange, error } = props;
  const { cryptography } = useServices();
  const [isEditing, setIsEditing] = useState(false);
  const submitPin = async (text: string) => {
    onChange(await hashPin(cryptography, normalizePin(text)));
    setIsEditing(false);
  };
  return (
    <>
      <ListRow
        leading={<IconTile icon={POLICY_FIELDS.kioskExitPinHash.icon} tone="neutral" />}
        title="Exit PIN"
        description={error ?? describePin(props)}
        descriptionColor={error ? "error" : undefined}
        chevron
        onPress={() => setIsEditing(true)}
      />
      <PromptSheet
        visible={isEditing}
        onClose={() => setIsEditing(false)}
        title={hasSavedPin ? "Change the exit PIN" : "Set the exit PIN"}
        label="New PIN"
        helper={HELPER_TEXT}
        submitLabel="Set PIN"
        validate={validatePin}
        onSubmit={(text) => void submitPin(text)}
        inputProps={{ inputMode: "numeric", autoComplete: "off", autoCorrect: false }}
      />
    </>
  );
}
