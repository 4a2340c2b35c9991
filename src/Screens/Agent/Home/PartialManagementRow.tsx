import { useState, type ReactNode } from "react";
import { AppText } from "../../../Components/AppText.tsx";
import { BulletPoint } from "../../../Components/BulletPoint.tsx";
import { Button } from "../../../Components/Button.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Sheet } from "../../../Components/Sheet.tsx";
import { useOrganizationName } from "../AgentContext.ts";

const DEVICE_OWNER_ABILITIES = [
  "Restart it, or erase it on Android 14 and later",
  "Enforce or confirm a passcode length",
  "Block the camera or USB file transfer",
  "Lock it to chosen apps",
  "Configure apps, or install them without asking",
];

export function PartialManagementRow(): ReactNode {
  const organizationName = useOrganizationName();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow
        icon="shield-half-full"
        title="Not fully managed"
        description="What can’t be done to this device"
        chevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onClose={closeSheet}
        title="Not fully managed"
        footer={<Button variant="tonal" label="Done" onPress={closeSheet} />}
      >
        <AppText color="onSurfaceVariant">
          This device was already in use when it was enrolled, so {organizationName} cannot:
        </AppText>
        {DEVICE_OWNER_ABILITIES.map((ability) => (
          <BulletPoint key={ability} icon="close" text={ability} />
        ))}
        <AppText color="onSurfaceVariant">
          Full management needs a factory reset, which erases the device. Ask your administrator first.
        </AppText>
      </Sheet>
    </>
  );
}
