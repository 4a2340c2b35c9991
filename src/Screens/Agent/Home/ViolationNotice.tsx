import type { ReactNode } from "react";
import { selectEnforcedPolicy } from "../../../Agent/agentState.ts";
import type { AgentPolicy, Violation } from "../../../Api/types.ts";
import { Notice } from "../../../Components/Notice.tsx";
import { formatCount } from "../../../Model/Text/formatText.ts";
import { useServices } from "../../../Services/ServicesContext.ts";
import { useAgentState } from "../AgentContext.ts";
import { useSystemScreen } from "../useSystemScreen.ts";

function describePasscodeRule(policy: AgentPolicy | null): string {
  const minLength = policy?.passcodeMinLength;
  return minLength ? `It needs at least ${formatCount(minLength, "character")}.` : "The policy needs a longer one.";
}

/** A violation with its fix. A missing permission is shown by `PermissionNotice` instead. */
export function ViolationNotice({ violation }: { violation: Violation }): ReactNode {
  const { permissions } = useServices();
  const state = useAgentState();
  const { isOpen, openScreen } = useSystemScreen();
  const openPasscodeSettings = () => void openScreen(() => permissions.openSettings("passcode"));
  const openSystemUpdate = () => void openScreen(() => permissions.openSettings("systemUpdate"));

  switch (violation) {
    case "passcode": {
      const isVerifiable = state.passcodeStatus !== "unverifiable";
      const rule = describePasscodeRule(selectEnforcedPolicy(state));
      return (
        <Notice
          tone="error"
          icon="form-textbox-password"
          title={isVerifiable ? "Passcode is too short" : "Passcode can’t be confirmed"}
          message={isVerifiable ? rule : `${rule} Android confirms that only on a fully managed device.`}
          action={{ label: "Set", accessibilityLabel: "Set passcode", onPress: openPasscodeSettings, pending: isOpen }}
        />
      );
    }
    case "patch":
      return (
        <Notice
          tone="error"
          icon="update"
          title="Security patch is too old"
          message="Install the latest system update."
          action={{
            label: "Update",
            accessibilityLabel: "Open system update",
            onPress: openSystemUpdate,
            pending: isOpen,
          }}
        />
      );
    case "policy":
      return (
        <Notice
          tone="error"
          icon="shield-sync-outline"
          title="Policy isn’t applied yet"
          message="Keep this device online. If this stays, tell your administrator."
        />
      );
    case "capability:deviceOwner":
      return (
        <Notice
          tone="error"
          icon="shield-crown-outline"
          title="Policy needs full management"
          message="Some of its rules can’t be enforced here. Only your administrator can fix this."
        />
      );
    default:
      return null;
  }
}
