import { useState, type ReactNode } from "react";
import { Button } from "../../../Components/Button.tsx";
import { Card } from "../../../Components/Card.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { CAPABILITIES } from "../../../Model/capabilities.ts";
import { PERMISSIONS } from "../../../Model/permissionText.ts";
import type { Permission } from "../../../Services/Permissions.ts";
import { useServices } from "../../../Services/ServicesContext.ts";
import { Illustration } from "../Illustration.tsx";
import { PointRow } from "../PointRow.tsx";
import { useOrganizationName } from "../AgentContext.ts";
import { useSystemScreen } from "../useSystemScreen.ts";

type Props = { permission: Permission; header: ReactNode; onSkip: () => void };

/** Explains a permission and asks for it. The parent moves on when the agent reports the capability. */
export function PermissionStep({ permission, header, onSkip }: Props): ReactNode {
  const { permissions } = useServices();
  const organizationName = useOrganizationName();
  const { isOpen, open } = useSystemScreen();
  const [wasRequested, setWasRequested] = useState(false);
  const { label, icon } = CAPABILITIES[permission];
  const { reason, points, instruction, isRestrictedSetting } = PERMISSIONS[permission];

  const requestPermission = () => void open(() => permissions.request(permission)).then(() => setWasRequested(true));
  const openAppInfo = () => void open(() => permissions.openSettings("appInfo"));

  return (
    <Screen
      scroll
      header={header}
      plainFooter
      footer={
        <>
          {wasRequested && (
            <Notice
              tone="warning"
              title="Not granted yet"
              message={
                isRestrictedSetting
                  ? "If Android says “Restricted setting”, open App info, tap ⋮ and choose “Allow restricted settings”."
                  : (instruction ?? "Tap Grant and allow it, or skip it for now.")
              }
              action={isRestrictedSetting ? { label: "App info", onPress: openAppInfo } : undefined}
            />
          )}
          <Button label="Grant" onPress={requestPermission} pending={isOpen} />
          <Button variant="text" label="Skip for now" onPress={onSkip} />
        </>
      }
    >
      <Illustration icon={icon} title={label} message={`${organizationName} ${reason}`}>
        <Card divided>
          <PointRow icon="check" color="success" text={points.allows} />
          <PointRow icon="close" text={points.excludes} />
          <PointRow icon="eye-outline" color="primary" text={points.shows} />
        </Card>
        {instruction && !wasRequested && <Notice message={instruction} />}
      </Illustration>
    </Screen>
  );
}
