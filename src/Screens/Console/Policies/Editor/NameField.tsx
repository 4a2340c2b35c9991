import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { constraints } from "../../../../Api/constraints.ts";
import type { PolicyInput } from "../../../../Api/policies.ts";
import { Card } from "../../../../Components/Card.tsx";
import { FormTextField } from "../../../../Components/FormTextField.tsx";
import { validateName } from "../../../../Model/Text/validateName.ts";

export function NameField(): ReactNode {
  const { control } = useFormContext<PolicyInput>();
  return (
    <Card padded>
      <FormTextField
        control={control}
        name="name"
        validate={(name) => validateName(name.trim(), constraints.PolicyInput.name)}
        label="Policy name"
        helper="Device users see this name."
        autoCapitalize="sentences"
        enterKeyHint="done"
      />
    </Card>
  );
}
