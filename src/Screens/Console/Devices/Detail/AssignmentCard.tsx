import type { ReactNode } from "react";
import type { DeviceDetail } from "../../../../Api/types.ts";
import { Card } from "../../../../Components/Card.tsx";
import { ListRow } from "../../../../Components/ListRow.tsx";

/** The device's policy and group. */
export function AssignmentCard({ device }: { device: DeviceDetail }): ReactNode {
  return (
    <Card divided>
      <ListRow icon="shield-check-outline" title={device.policy.name} description={describePolicyState(device)} />
      <ListRow icon="folder-account-outline" title={device.groupName ?? "No group"} description="Group" />
    </Card>
  );
}

function describePolicyState({ policy, appliedPolicyId, appliedPolicyVersion }: DeviceDetail): string {
  if (appliedPolicyId !== policy.id) return `Version ${policy.version} not applied yet`;
  if (appliedPolicyVersion === policy.version) return `Version ${policy.version} applied`;
  return `Version ${appliedPolicyVersion} applied · version ${policy.version} not yet`;
}
