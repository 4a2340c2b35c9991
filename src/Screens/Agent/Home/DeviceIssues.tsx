import type { ReactNode } from "react";
import { Notice } from "../../../Components/Notice.tsx";
import { PERMISSION_ORDER } from "../../../Model/Devices/permissionText.ts";
import type { Permission } from "../../../Services/Permissions.ts";
import { useAgentState } from "../AgentContext.ts";
import { useBatteryExemption } from "../useBatteryExemption.ts";
import { PermissionNotice } from "./PermissionNotice.tsx";
import { ViolationNotice } from "./ViolationNotice.tsx";

/** Everything that the device user should fix: first what makes the device non-compliant, then the rest. */
export function DeviceIssues({ onGrant }: { onGrant: (permission: Permission) => void }): ReactNode {
  const { capabilities, violations } = useAgentState();
  const exemption = useBatteryExemption();
  const isRequired = (permission: Permission) => violations.includes(`capability:${permission}`);
  const missingPermissions = PERMISSION_ORDER.filter((permission) => !capabilities.includes(permission)).sort(
    (first, second) => Number(isRequired(second)) - Number(isRequired(first)),
  );

  return (
    <>
      {violations.map((violation) => (
        <ViolationNotice key={violation} violation={violation} />
      ))}
      {missingPermissions.map((permission) => (
        <PermissionNotice
          key={permission}
          permission={permission}
          isRequired={isRequired(permission)}
          onGrant={() => onGrant(permission)}
        />
      ))}
      {exemption.isExempt === false && (
        <Notice
          tone="warning"
          icon="battery-alert-variant-outline"
          title="Background use is limited"
          message="Needed to receive actions at once."
          action={{
            label: "Allow",
            accessibilityLabel: "Allow background use",
            onPress: exemption.requestExemption,
            pending: exemption.isRequesting,
          }}
        />
      )}
    </>
  );
}
