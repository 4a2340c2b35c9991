import { useEffect, useState, type ReactNode } from "react";
import { Screen } from "../../../Components/Screen.tsx";
import { useBackHandler } from "../../../Components/useBackHandler.ts";
import { PERMISSION_ORDER } from "../../../Model/Devices/permissionText.ts";
import type { Permission } from "../../../Services/Permissions.ts";
import { useAgent, useAgentState } from "../AgentContext.ts";
import { useBatteryExemption } from "../useBatteryExemption.ts";
import { BatteryStep } from "./BatteryStep.tsx";
import { PermissionStep } from "./PermissionStep.tsx";
import { StepProgress } from "./StepProgress.tsx";

const STEP_COUNT = PERMISSION_ORDER.length;

/** Shows the first permission that is neither granted nor skipped, and then the battery exemption. */
export function PermissionStepsScreen(): ReactNode {
  const { capabilities } = useAgentState();
  const exemption = useBatteryExemption();
  const agent = useAgent();
  const [skippedPermissions, setSkippedPermissions] = useState<Permission[]>([]);
  const permission = PERMISSION_ORDER.find(
    (name) => !capabilities.includes(name) && !skippedPermissions.includes(name),
  );
  const isFinished = permission === undefined && exemption.isExempt === true;

  useBackHandler(skippedPermissions.length > 0, () => setSkippedPermissions(skippedPermissions.slice(0, -1)));
  useEffect(() => {
    if (isFinished) void agent.finishSetup();
  }, [isFinished, agent]);

  if (permission !== undefined) {
    return (
      <PermissionStep
        key={permission}
        permission={permission}
        header={<StepProgress stepIndex={PERMISSION_ORDER.indexOf(permission)} stepCount={STEP_COUNT} />}
        onSkip={() => setSkippedPermissions([...skippedPermissions, permission])}
      />
    );
  }
  if (exemption.isExempt !== false) return <Screen />;
  return (
    <BatteryStep
      exemption={exemption}
      header={<StepProgress stepIndex={STEP_COUNT} stepCount={STEP_COUNT} label="One more thing" />}
      onSkip={() => void agent.finishSetup()}
    />
  );
}
