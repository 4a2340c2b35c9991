import type { ReactNode } from "react";
import { useStore } from "zustand";
import { ConfirmSheet } from "../../src/Components/ConfirmSheet.tsx";
import { answerPackagePrompt } from "../Simulator/Apps/simulatedPackages.ts";
import type { DeviceStore } from "../Simulator/deviceState.ts";

const PROMPT_TEXTS = {
  install: { icon: "android", verb: "Install", message: "This is Android’s package installer." },
  uninstall: { icon: "android", verb: "Uninstall", message: "This is Android’s package installer." },
  store: { icon: "google-play", verb: "Install", message: "This is the app’s store listing." },
} as const;

/** What Android or the store asks the user of the simulated phone. */
export function PackagePromptSheet({ store }: { store: DeviceStore }): ReactNode {
  const prompt = useStore(store, ({ packagePrompt }) => packagePrompt);
  if (!prompt) return null;
  const { icon, verb, message } = PROMPT_TEXTS[prompt.kind];
  return (
    <ConfirmSheet
      visible
      icon={icon}
      title={`${verb} ${prompt.label}?`}
      message={message}
      confirmLabel={verb}
      onConfirm={() => answerPackagePrompt(store, true)}
      onClose={() => answerPackagePrompt(store, false)}
    />
  );
}
