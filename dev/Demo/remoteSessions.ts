import type { RunningDevice } from "../Stack/managedDevice.ts";
import type { DemoContent } from "./demoContent.ts";

/** Long enough to see the viewer wait. */
const ANSWER_DELAY_MS = 3_000;

export const remoteControl: DemoContent = {
  name: "remote-control",
  async add({ admin }) {
    await admin.api.PATCH("/organization", { body: { remoteControlAllowed: true } });
  },
};

/** Plays the user of a demo device, which has no screen of its own on which to answer. */
export function allowEverySession({ runner, services }: RunningDevice): void {
  function watchPrompts(): void {
    runner.getAgent().features.remoteSessions.promptStore.subscribe(({ prompt }) => {
      if (prompt) services.clock.schedule(ANSWER_DELAY_MS, () => prompt.answer("allowed"));
    });
  }
  watchPrompts();
  // A reboot starts a new agent.
  runner.store.subscribe(watchPrompts);
}
