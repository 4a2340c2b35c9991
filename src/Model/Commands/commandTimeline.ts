import type { Command } from "../../Api/types.ts";
import { COMMAND_STATES, isCommandOpen } from "./commandState.ts";
import type { IconName } from "../iconName.ts";
import type { Tone } from "../theme.ts";

export type TimelineStep = {
  label: string;
  /** Null for a step that is still to come. */
  at: string | null;
  tone: Tone;
  icon: IconName;
};

/** An open command lists the steps ahead of it. A finished one lists only what happened. */
export function createCommandTimeline(command: Command): TimelineStep[] {
  const steps: TimelineStep[] = [
    { label: "Sent", at: command.createdAt, tone: "primary", icon: "check" },
    { label: "Received by the device", at: command.deliveredAt, tone: "primary", icon: "check" },
    { label: "Started", at: command.startedAt, tone: "primary", icon: "check" },
  ];
  if (isCommandOpen(command)) return [...steps, { label: "Finished", at: null, tone: "primary", icon: "check" }];
  const outcome = { ...COMMAND_STATES[command.state], at: command.finishedAt ?? command.updatedAt };
  return [...steps.filter((step) => step.at !== null), outcome];
}
