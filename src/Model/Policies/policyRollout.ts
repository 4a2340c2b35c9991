import type { Rollout, RolloutState } from "../../Api/policies.ts";
import { formatCount, formatNumber, joinDetails } from "../Text/formatText.ts";
import type { Tone } from "../theme.ts";

export const ROLLOUT_STATES: Record<RolloutState, { label: string; tone: Tone }> = {
  applied: { label: "Applied", tone: "success" },
  waiting: { label: "Waiting", tone: "neutral" },
  failed: { label: "Failed", tone: "error" },
};

export const ROLLOUT_STATE_NAMES = Object.keys(ROLLOUT_STATES) as RolloutState[];

/** "Applied on 28 of 31 devices" */
export function describeRolloutProgress({ applied, deviceCount }: Rollout): string {
  if (deviceCount === 0) return "No devices use this policy";
  return `Applied on ${formatNumber(applied)} of ${formatCount(deviceCount, "device")}`;
}

/** "2 waiting · 1 failed", or empty when every device has applied the policy. */
export function describeRolloutRemainder({ waiting, failed }: Rollout): string {
  return joinDetails(waiting > 0 && `${formatNumber(waiting)} waiting`, failed > 0 && `${formatNumber(failed)} failed`);
}

export function describeAffectedDevices({ deviceCount }: Rollout): string {
  return deviceCount === 0 ? "No devices affected" : `Goes to ${formatCount(deviceCount, "device")}`;
}

/** Returns the state that most needs an administrator's attention. */
export function selectUrgentState({ waiting, failed }: Rollout): RolloutState {
  if (failed > 0) return "failed";
  return waiting > 0 ? "waiting" : "applied";
}
