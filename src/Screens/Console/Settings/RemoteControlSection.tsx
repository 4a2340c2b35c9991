import type { ReactNode } from "react";
import { useMembership } from "../../../Api/account.ts";
import { describeError } from "../../../Api/describeError.ts";
import { useUpdateOrganization } from "../../../Api/organization.ts";
import { useOfflineReason } from "../../../Api/Connection/useApi.ts";
import { Section } from "../../../Components/Section.tsx";
import { SwitchRow } from "../../../Components/SwitchRow.tsx";
import { useToast } from "../../../Components/useToast.ts";

export function RemoteControlSection(): ReactNode {
  const { organization, role } = useMembership();
  const update = useUpdateOrganization();
  const toast = useToast();
  const offlineReason = useOfflineReason();

  const saveSwitch = (remoteControlAllowed: boolean) =>
    update.mutate(
      { remoteControlAllowed },
      {
        onSuccess: () => toast.showSuccess(`Remote control is ${remoteControlAllowed ? "on" : "off"}`),
        onError: (error) => toast.showError(describeError(error)),
      },
    );

  return (
    <Section
      title="Remote sessions"
      footnote="A device’s policy must allow it too, and its user is asked every time. Turning this off ends running sessions."
    >
      <SwitchRow
        icon="monitor-cellphone"
        title="Allow remote control"
        description="See and operate device screens"
        value={organization.remoteControlAllowed}
        onChange={saveSwitch}
        pending={update.isPending}
        disabledReason={role === "owner" ? offlineReason : "Only the owner can change this"}
      />
    </Section>
  );
}
