import type { ReactNode } from "react";
import { Button } from "../../../Components/Button.tsx";
import { Card } from "../../../Components/Card.tsx";
import { IconButton } from "../../../Components/IconButton.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { TabHeader } from "../../../Components/TabHeader.tsx";
import { useAgentState, useOrganizationName } from "../AgentContext.ts";
import { ResumeKioskNotice } from "../Kiosk/ResumeKioskNotice.tsx";
import type { AgentScreenProps } from "../navigationTypes.ts";
import { ConnectionNotice } from "./ConnectionNotice.tsx";
import { DeviceIssues } from "./DeviceIssues.tsx";
import { PartialManagementRow } from "./PartialManagementRow.tsx";
import { PolicyRow } from "./PolicyRow.tsx";
import { RecentActions } from "./RecentActions.tsx";
import { StatusCard } from "./StatusCard.tsx";
import { useManualSync } from "./useManualSync.ts";

/** A longer name gets the smaller title, whose two lines hold more of it. */
const MAX_LARGE_TITLE_LENGTH = 24;

export function HomeScreen({ navigation }: AgentScreenProps<"Home">): ReactNode {
  const { capabilities, violations, lastSyncAt, isCredentialRejected } = useAgentState();
  const organizationName = useOrganizationName();
  const { isSyncing, syncNow } = useManualSync();
  const Header = organizationName.length > MAX_LARGE_TITLE_LENGTH ? ScreenHeader : TabHeader;

  return (
    <Screen
      scroll
      onRefresh={syncNow}
      header={
        <Header
          title={organizationName}
          subtitle="manages this device"
          actions={<IconButton icon="sync" label="Sync now" onPress={() => void syncNow()} pending={isSyncing} />}
        />
      }
      footer={isCredentialRejected && <Button label="Enroll again" onPress={() => navigation.navigate("Scan")} />}
    >
      <ConnectionNotice onRetry={() => void syncNow()} isRetrying={isSyncing} />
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
