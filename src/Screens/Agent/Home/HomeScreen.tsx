import type { ReactNode } from "react";
import { Card } from "../../../Components/Card.tsx";
import { IconButton } from "../../../Components/IconButton.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { TabHeader } from "../../../Components/TabHeader.tsx";
import type { AgentScreenProps } from "../navigationTypes.ts";
import { useAgentState, useOrganizationName } from "../AgentContext.ts";
import { ResumeKioskNotice } from "../Kiosk/ResumeKioskNotice.tsx";
import { ConnectionNotice } from "./ConnectionNotice.tsx";
import { DeviceIssues } from "./DeviceIssues.tsx";
import { PartialManagementRow } from "./PartialManagementRow.tsx";
import { PolicyRow } from "./PolicyRow.tsx";
import { RecentActions } from "./RecentActions.tsx";
import { StatusCard } from "./StatusCard.tsx";
import { useManualSync } from "./useManualSync.ts";

export function HomeScreen({ navigation }: AgentScreenProps<"Home">): ReactNode {
  const { capabilities, violations, lastSyncAt, isCredentialRejected } = useAgentState();
  const organizationName = useOrganizationName();
  const { isSyncing, sync } = useManualSync();

  return (
    <Screen
      scroll
      onRefresh={sync}
      header={
        <TabHeader
          title={organizationName}
          subtitle="manages this device"
          actions={<IconButton icon="sync" label="Sync now" onPress={() => void sync()} pending={isSyncing} />}
        />
      }
    >
      <ConnectionNotice
        onRetry={() => void sync()}
        isRetrying={isSyncing}
        onEnrollAgain={() => navigation.navigate("Scan")}
      />
      <ResumeKioskNotice />
      <StatusCard
        violations={isCredentialRejected || lastSyncAt === null ? null : violations}
        lastSyncAt={lastSyncAt}
      />
      {!isCredentialRejected && <DeviceIssues onGrant={(permission) => navigation.navigate("Grant", { permission })} />}
      <Card divided>
        <PolicyRow onPress={() => navigation.navigate("Policy")} />
        {!capabilities.includes("deviceOwner") && <PartialManagementRow />}
      </Card>
      {!isCredentialRejected && <RecentActions onShowAll={() => navigation.navigate("Activity")} />}
    </Screen>
  );
}
