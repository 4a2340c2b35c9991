import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useController, useFormState } from "react-hook-form";
import { useSaveCatalogApp } from "../../../../Api/catalog.ts";
import { setFormErrors } from "../../../../Api/formErrors.ts";
import { useInstallerUpload, type Installer, type InstallerUpload } from "../../../../Api/installerUpload.ts";
import { useIsOffline } from "../../../../Api/Connection/useApi.ts";
import { Button } from "../../../../Components/Button.tsx";
import { Notice } from "../../../../Components/Notice.tsx";
import { Screen } from "../../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../../Components/ScreenHeader.tsx";
import { SkeletonRows } from "../../../../Components/Skeleton.tsx";
import { useDiscardGuard } from "../../../../Components/useDiscardGuard.tsx";
import { useToast } from "../../../../Components/useToast.ts";
import { toCatalogAppInput, toCatalogAppUpdate, toCatalogAppValues } from "../../../../Model/Apps/catalogAppForm.ts";
import { OFFLINE_REASON } from "../../../../Model/Commands/commandBlockers.ts";
import type { ConsoleScreenProps } from "../../../../Navigation/types.ts";
import type { LocalFile } from "../../../../Services/FilePicker.ts";
import { useDraftBackup } from "../../interruptedDrafts.ts";
import { useDraftForm } from "../../useDraftForm.ts";
import { ConfigSection } from "../ConfigSection.tsx";
import { CatalogAppFields } from "./CatalogAppFields.tsx";
import { InstallerCard } from "./InstallerCard.tsx";
import { RemoveAppRow } from "./RemoveAppRow.tsx";
import { useInstallerPicker } from "./useInstallerPicker.ts";

const FIELDS_BY_PROBLEM = { package_mismatch: "packageName", version_not_newer: "versionCode" } as const;

/** The label of a disabled button gives the reason, unless the notice of a refused file already does. */
function getSubmitLabel(isNewApp: boolean, upload: InstallerUpload, hasEdits: boolean): string {
  if (upload.isPending) return "Waiting for the upload";
  if (isNewApp) return "Add to catalog";
  if (upload.file !== undefined) return "Publish version";
  return hasEdits ? "Save" : "No changes";
}

/** Edits `app`, adds the installer `file`, or with neither adds a store reference. */
export function CatalogAppEditorScreen({ navigation, route }: ConsoleScreenProps<"CatalogAppEditor">): ReactNode {
  const { app, file: initialFile, restoredDraft } = route.params;
  const toast = useToast();
  const isOffline = useIsOffline();
  const upload = useInstallerUpload();
  const saveApp = useSaveCatalogApp();
  const { form, values: draftValues } = useDraftForm(toCatalogAppValues(app), restoredDraft?.values);
  const { errors, isDirty } = useFormState({ control: form.control });
  const { field: managedConfig } = useController({ control: form.control, name: "managedConfig" });
  const hasEdits = isDirty || upload.isPending || upload.installer !== undefined;
  const { discardSheet, allowLeaving } = useDiscardGuard(hasEdits);
  useDraftBackup(hasEdits, {
    name: "CatalogAppEditor",
    params: {
      app,
      // A new app without a file would reopen as a store reference.
      file: app ? upload.file : (upload.file ?? initialFile),
      restoredDraft: { values: draftValues, wasFileRead: upload.installer !== undefined },
    },
  });

  const isStoreApp = app ? app.sizeBytes === null : initialFile === undefined;
  const apk = upload.installer?.apk;
  const refusal =
    app && apk && apk.packageName !== app.packageName ? `This file is another app: ${apk.packageName}.` : null;
  const isFileUsable = apk !== undefined && refusal === null;
  const hasFields = app !== undefined || isStoreApp || isFileUsable;
  const canSubmit = hasFields && (upload.file === undefined || isFileUsable) && (!app || hasEdits);

  const fillFields = ({ apk: { packageName, label, versionCode } }: Installer) => {
    if (app && packageName !== app.packageName) return;
    if (!app) form.setValue("packageName", packageName);
    if (!app) form.setValue("label", label ?? "");
    form.setValue("versionCode", String(versionCode), { shouldValidate: app !== undefined });
  };
  const cancelUpload = () => {
    upload.cancelUpload();
    form.resetField("versionCode");
  };
  const startUpload = (file: LocalFile) => {
    form.clearErrors();
    upload.startUpload(file, fillFields);
  };
  const pickInstaller = useInstallerPicker(startUpload);
  const uploadInitialFile = useEffectEvent(() => {
    if (initialFile === undefined) return;
    // A restored draft already has the file's details, possibly edited.
    upload.startUpload(initialFile, restoredDraft?.wasFileRead ? () => undefined : fillFields);
  });
  useEffect(() => uploadInitialFile(), []);

  const leaveEditor = () => {
    allowLeaving();
    navigation.goBack();
  };
  const submitApp = form.handleSubmit((values) => {
    const fileId = upload.installer?.fileId;
    const change = app
      ? { id: app.id, update: toCatalogAppUpdate(app, values, fileId) }
      : { input: toCatalogAppInput(values, fileId) };
    saveApp.mutate(change, {
      onSuccess: ({ label, versionCode }) => {
        leaveEditor();
        if (!app) toast.showSuccess(`${label} added`);
        else toast.showSuccess(versionCode > app.versionCode ? `New version of ${label} published` : `${label} saved`);
      },
      onError: (error) => setFormErrors(form, error, FIELDS_BY_PROBLEM),
    });
  });

  return (
    <Screen
      scroll
      header={
        <ScreenHeader
          title={app?.label ?? "Add app"}
          subtitle={app?.packageName ?? (isStoreApp ? "From Google Play" : "From an installer file")}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {errors.root && <Notice tone="error" message={errors.root.message} />}
          {errors.managedConfig && (
            <Notice tone="error" title="Check the default configuration" message={errors.managedConfig.message} />
          )}
          <Button
            label={isOffline ? OFFLINE_REASON : getSubmitLabel(!app, upload, hasEdits)}
            onPress={submitApp}
            pending={saveApp.isPending}
            disabled={isOffline || !canSubmit}
          />
        </>
      }
    >
      {isStoreApp ? (
        <Notice icon="google-play" message="Installing this app opens its Google Play listing for the device user." />
      ) : (
        <InstallerCard
          upload={{ ...upload, cancelUpload }}
          app={app}
          refusal={refusal}
          onPick={pickInstaller}
          onRetry={startUpload}
        />
      )}
      {!hasFields && upload.isPending && <SkeletonRows rowCount={3} label="Loading the app’s details" />}
      {hasFields && (
        <>
          <CatalogAppFields
            control={form.control}
            app={app}
            apk={isFileUsable ? apk : undefined}
            isStoreApp={isStoreApp}
          />
          <ConfigSection
            title="Default configuration"
            footnote="Applied when the app is installed on a fully managed device that has no settings for it yet."
            entries={managedConfig.value}
            onChange={managedConfig.onChange}
          />
        </>
      )}
      {app && <RemoveAppRow app={app} onRemoved={leaveEditor} />}
      {discardSheet}
    </Screen>
  );
}
