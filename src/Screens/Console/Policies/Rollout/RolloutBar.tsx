import type { ReactNode } from "react";
import type { Rollout } from "../../../../Api/policies.ts";
import { SegmentedBar } from "../../../../Components/ProgressBar.tsx";
import {
  describeRolloutProgress,
  ROLLOUT_STATE_NAMES,
  ROLLOUT_STATES,
} from "../../../../Model/Policies/policyRollout.ts";

export function RolloutBar({ rollout }: { rollout: Rollout }): ReactNode {
  const segments = ROLLOUT_STATE_NAMES.map((state) => ({ value: rollout[state], color: ROLLOUT_STATES[state].tone }));
  return <SegmentedBar label={describeRolloutProgress(rollout)} segments={segments} />;
}
