import { useState, type ReactNode } from "react";
import { useSendCommand } from "../../../../Api/commands.ts";
import { describeError } from "../../../../Api/describeError.ts";
import { useIsOffline } from "../../../../Api/Connection/useApi.ts";
import { Button } from "../../../../Components/Button.tsx";
import { Notice } from "../../../../Components/Notice.tsx";
import { Screen } from "../../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../../Components/ScreenHeader.tsx";
import { useDiscardGuard } from "../../../../Components/useDiscardGuard.tsx";
import { isSameConfig } from "../../../../Model/Apps/catalogAppForm.ts";
import { OFFLINE_REASON } from "../../../../Model/Commands/commandBlockers.ts";
import type { ConsoleScreenProps } from "../../../../Navigation/types.ts";
import { useDraftBackup } from "../../interruptedDrafts.ts";
import { ConfigSection } from "../ConfigSection.tsx";
import { useKnownDevice } from "./useKnownDevice.ts";

/** Edits the managed config of one app on one device. */
export function AppConfigScreen({ navigation, route }: ConsoleScreenProps<"AppConfig">): ReactNode {
  const { deviceId, packageName, label, entries: initialEntries, restoredDraft } = route.params;
  const isOffline = useIsOffline();
  const device = useKnownDevice(deviceId);
  const sendCommand = useSendCommand(deviceId);
  const [entries, setEntries] = useState(restoredDraft ?? initialEntries);
  const hasEdits = !isSameConfig(entries, initialEntries);
  const { discardSheet, allowLeaving } = useDiscardGuard(hasEdits);
  useDraftBackup(hasEdits, { name: "AppConfig", params: { ...route.params, restoredDraft: entries } });

  const sendConfig = () =>
    sendCommand.mutate(
      { type: "setAppConfig", payload: { packageName, managedConfig: entries } },
      {
        onSuccess: () => {
          allowLeaving();
          navigation.goBack();
        },
      },
    );
  return (
    <Screen
      scroll
      header={<ScreenHeader title={label} subtitle={device?.name} onBack={navigation.goBack} />}
      footer={
        <>
          {sendCommand.error && <Notice tone="error" message={describeError(sendCommand.error)} />}
          <Button
            label={isOffline ? OFFLINE_REASON : "Send to device"}
            onPress={sendConfig}
            pending={sendCommand.isPending}
            disabled={isOffline}
          />
        </>
      }
    >
      <ConfigSection
        title="Managed configuration"
        footnote="These settings replace all that the app has from Tetherline on this device. The app ignores keys that it doesn’t know."
        entries={entries}
        onChange={setEntries}
      />
      {discardSheet}
    </Screen>
  );
}
