import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../../Components/Button.tsx";
import { Card } from "../../../Components/Card.tsx";
import { Illustration } from "../../../Components/Illustration.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { CAPABILITIES } from "../../../Model/Devices/capabilities.ts";
import { PERMISSIONS } from "../../../Model/Devices/permissionText.ts";
import type { Permission } from "../../../Services/Permissions.ts";
import { useServices } from "../../../Services/ServicesContext.ts";
import { useOrganizationName } from "../AgentContext.ts";
import { PointRow } from "../PointRow.tsx";
import { useSystemScreen } from "../useSystemScreen.ts";

const RESTRICTED_SETTING_HELP =
  "If Android says “Restricted setting”, open App info, tap ⋮ and choose “Allow restricted settings”.";

type Props = { permission: Permission; header: ReactNode; onSkip: () => void };

/** Explains a permission and asks for it. The parent moves on when the agent reports the capability. */
export function PermissionStep({ permission, header, onSkip }: Props): ReactNode {
  const { permissions } = useServices();
  const organizationName = useOrganizationName();
  const { isOpen, openScreen } = useSystemScreen();
  const [wasRequested, setWasRequested] = useState(false);
  const { label, icon } = CAPABILITIES[permission];
  const { reason, points, instruction, isRestrictedSetting } = PERMISSIONS[permission];

  const requestPermission = () =>
    void openScreen(() => permissions.request(permission)).then(() => setWasRequested(true));
  const openAppInfo = () => void openScreen(() => permissions.openSettings("appInfo"));

  return (
    <Screen
      scroll
      header={header}
      plainFooter
      footer={
        <>
          <Button label="Grant" onPress={requestPermission} pending={isOpen} />
          <Button variant="text" label="Skip for now" onPress={onSkip} />
        </>
      }
    >
      <Illustration anchored icon={icon} title={label} message={`${organizationName} ${reason}`}>
        {/* Above the card, where a small screen shows it without scrolling. */}
        {instruction && !wasRequested && <Notice message={instruction} />}
        {wasRequested && (
          <View aria-live="polite">
            <Notice
              tone="warning"
              title="Not granted yet"
              message={
                isRestrictedSetting
                  ? RESTRICTED_SETTING_HELP
                  : (instruction ?? "Tap Grant and allow it, or skip it for now.")
              }
            />
          </View>
        )}
        {wasRequested && isRestrictedSetting && <Button variant="tonal" label="Open App info" onPress={openAppInfo} />}
        <Card divided>
          <PointRow icon="check" color="success" text={points.allows} />
          <PointRow icon="close" text={points.excludes} />
          <PointRow icon="eye-outline" color="primary" text={points.shows} />
        </Card>
      </Illustration>
    </Screen>
  );
}
