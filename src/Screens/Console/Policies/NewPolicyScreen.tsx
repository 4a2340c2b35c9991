import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { setFormErrors } from "../../../Api/formErrors.ts";
import { useCreatePolicy, type PolicyInput } from "../../../Api/policies.ts";
import { Notice } from "../../../Components/Notice.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { useDiscardGuard } from "../../../Components/useDiscardGuard.tsx";
import { useToast } from "../../../Components/useToast.ts";
import { listChangedFields, NEW_POLICY_INPUT } from "../../../Model/Policies/policyDraft.ts";
import type { ConsoleScreenProps } from "../../../Navigation/types.ts";
import { useDraftBackup } from "../interruptedDrafts.ts";
import { EditorFooter } from "./Editor/EditorFooter.tsx";
import { NameField } from "./Editor/NameField.tsx";
import { PolicySections } from "./Editor/PolicySections.tsx";
import { usePolicyValues } from "./Editor/usePolicyValues.ts";

export function NewPolicyScreen({ navigation, route }: ConsoleScreenProps<"NewPolicy">): ReactNode {
  const { values: initialValues = NEW_POLICY_INPUT, isFromDeletedPolicy } = route.params ?? {};
  const toast = useToast();
  const createPolicy = useCreatePolicy();
  const form = useForm<PolicyInput>({ defaultValues: initialValues, mode: "onChange" });
  const values = usePolicyValues(form.control);
  const hasDraft = listChangedFields(NEW_POLICY_INPUT, values).length > 0;
  const { discardSheet, allowLeaving } = useDiscardGuard(hasDraft);
  useDraftBackup(hasDraft, { name: "NewPolicy", params: { values, isFromDeletedPolicy } });

  const submitPolicy = (input: PolicyInput) =>
    createPolicy.mutate(input, {
      onSuccess: (policy) => {
        toast.showSuccess(`${policy.name} created`);
        allowLeaving();
        navigation.goBack();
      },
      onError: (error) => setFormErrors(form, error, { name_taken: "name" }),
    });

  return (
    <FormProvider {...form}>
      <Screen
        scroll
        header={<ScreenHeader title="New policy" onBack={navigation.goBack} />}
        footer={
          <EditorFooter
            title="Version 1"
            description="No devices yet"
            submitLabel="Create policy"
            onSubmit={() => void form.handleSubmit(submitPolicy)()}
            pending={createPolicy.isPending}
          />
        }
      >
        {isFromDeletedPolicy && (
          <Notice
            tone="warning"
            icon="shield-off-outline"
            title="This policy was deleted"
            message="You can save your draft as a new policy."
          />
        )}
        <NameField />
        <PolicySections policy={undefined} />
        {discardSheet}
      </Screen>
    </FormProvider>
  );
}
