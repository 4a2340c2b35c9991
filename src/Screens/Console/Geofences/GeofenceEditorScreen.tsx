import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { constraints } from "../../../Api/constraints.ts";
import { setFormErrors } from "../../../Api/formErrors.ts";
import { useSaveGeofence } from "../../../Api/geofences.ts";
import { usePolicies } from "../../../Api/policies.ts";
import { useIsOffline } from "../../../Api/Connection/useApi.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { Card } from "../../../Components/Card.tsx";
import { FormTextField } from "../../../Components/FormTextField.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { useDiscardGuard } from "../../../Components/useDiscardGuard.tsx";
import { useToast } from "../../../Components/useToast.ts";
import { OFFLINE_REASON } from "../../../Model/Commands/commandBlockers.ts";
import { toGeofenceFormValues, toGeofenceInput } from "../../../Model/Location/geofenceForm.ts";
import { formatPolicyNames, listPoliciesWithGeofence } from "../../../Model/Location/geofenceText.ts";
import { validateName } from "../../../Model/Text/validateName.ts";
import type { ConsoleScreenProps } from "../../../Navigation/types.ts";
import { useDraftBackup } from "../interruptedDrafts.ts";
import { useDraftForm } from "../useDraftForm.ts";
import { AreaSection } from "./AreaSection.tsx";
import { DeleteGeofenceRow } from "./DeleteGeofenceRow.tsx";
import { RuleSection } from "./RuleSection.tsx";

export function GeofenceEditorScreen({ navigation, route }: ConsoleScreenProps<"GeofenceEditor">): ReactNode {
  const { geofence, restoredDraft } = route.params;
  const toast = useToast();
  const isOffline = useIsOffline();
  const saveGeofence = useSaveGeofence(geofence?.id);
  const usingPolicies = listPoliciesWithGeofence(usePolicies().data ?? [], geofence?.id);
  const { form, values: draftValues } = useDraftForm(toGeofenceFormValues(geofence), restoredDraft);
  const { isDirty, errors } = useFormState({ control: form.control });
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);
  useDraftBackup(isDirty, { name: "GeofenceEditor", params: { geofence, restoredDraft: draftValues } });

  function leaveWithToast(message: string): void {
    toast.showSuccess(message);
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((values) =>
    saveGeofence.mutate(toGeofenceInput(values), {
      onSuccess: ({ name }) => leaveWithToast(`${name} saved`),
      onError: (error) => setFormErrors(form, error, { name_taken: "name" }),
    }),
  );

  return (
    <Screen
      scroll
      header={<ScreenHeader title={geofence?.name ?? "New geofence"} onBack={navigation.goBack} />}
      footer={
        <>
          {errors.root && <Notice tone="error" message={errors.root.message} />}
          {/* Unlike a text field, the policy row is not scrolled into view by its error. */}
          {draftValues.action === "altPolicy" && errors.altPolicyId && (
            <Notice tone="error" message="The alternate policy is missing." />
          )}
          {isDirty && usingPolicies.length > 0 && (
            <AppText variant="secondary" centered numberOfLines={2}>
              Saving sends a new version of {formatPolicyNames(usingPolicies)}.
            </AppText>
          )}
          <Button
            label={isOffline ? OFFLINE_REASON : "Save geofence"}
            onPress={() => void submitForm()}
            pending={saveGeofence.isPending}
            disabled={isOffline}
          />
        </>
      }
    >
      <Card padded>
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          maxLength={constraints.GeofenceInput.name.maxLength}
          validate={(name) => validateName(name.trim(), constraints.GeofenceInput.name)}
        />
      </Card>
      <AreaSection form={form} />
      <RuleSection control={form.control} usingPolicies={usingPolicies} />
      {usingPolicies.length === 0 && (
        <Notice tone="neutral" message="A geofence takes effect once you add it to a policy, under Location." />
      )}
      {geofence && (
        <DeleteGeofenceRow
          geofence={geofence}
          usingPolicies={usingPolicies}
          onDeleted={() => leaveWithToast(`${geofence.name} deleted`)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
