import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Dialog } from "react-native-paper";
import { useStore } from "zustand";
import { Button } from "../../src/Components/Button.tsx";
import { EmptyState } from "../../src/Components/EmptyState.tsx";
import { darkTheme } from "../../src/Model/theme.ts";
import { answerPackagePrompt } from "../Simulator/Apps/simulatedPackages.ts";
import type { DeviceStore } from "../Simulator/deviceState.ts";

const PROMPT_TEXTS = {
  install: { icon: "android", verb: "Install", message: "This is Android’s package installer." },
  uninstall: { icon: "android", verb: "Uninstall", message: "This is Android’s package installer." },
  store: { icon: "google-play", verb: "Install", message: "This is the app’s store listing." },
} as const;

/** What Android or the store asks the user of the simulated phone. */
export function PackagePromptDialog({ store }: { store: DeviceStore }): ReactNode {
  const prompt = useStore(store, ({ packagePrompt }) => packagePrompt);
  if (!prompt) return null;
  const { icon, verb, message } = PROMPT_TEXTS[prompt.kind];
  return (
    <Dialog visible style={styles.dialog} onDismiss={() => answerPackagePrompt(store, false)}>
      <Dialog.Content>
        <EmptyState compact icon={icon} tone="neutral" title={`${verb} ${prompt.label}?`} message={message} />
      </Dialog.Content>
      <Dialog.Actions>
        <Button variant="text" label="Cancel" onPress={() => answerPackagePrompt(store, false)} />
        <Button variant="text" label={verb} onPress={() => answerPackagePrompt(store, true)} />
      </Dialog.Actions>
    </Dialog>
  );
}

const styles = StyleSheet.create({ dialog: { backgroundColor: darkTheme.surface } });
