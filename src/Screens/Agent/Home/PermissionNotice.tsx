import type { ReactNode } from "react";
import { Notice } from "../../../Components/Notice.tsx";
import { CAPABILITIES } from "../../../Model/Devices/capabilities.ts";
import { PERMISSIONS } from "../../../Model/Devices/permissionText.ts";
import type { Permission } from "../../../Services/Permissions.ts";

type Props = { permission: Permission; isRequired: boolean; onGrant: () => void };

export function PermissionNotice({ permission, isRequired, onGrant }: Props): ReactNode {
  const { missingTitle, missingReason, missingIcon } = PERMISSIONS[permission];
  return (
    <Notice
      tone={isRequired ? "error" : "warning"}
      icon={missingIcon}
      title={missingTitle}
      message={isRequired ? "The policy requires it." : missingReason}
      action={{ label: "Grant", accessibilityLabel: `Grant ${CAPABILITIES[permission].label}`, onPress: onGrant }}
    />
  );
}
