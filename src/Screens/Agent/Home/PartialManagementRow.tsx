import { useState, type ReactNode } from "react";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { Card } from "../../../Components/Card.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Sheet } from "../../../Components/Sheet.tsx";
import { PointRow } from "../PointRow.tsx";
import { useOrganizationName } from "../AgentContext.ts";

const WITHHELD_ABILITIES = [
  "Restart it, or erase it on Android 14 and later",
  "Enforce or confirm a passcode length",
  "Block the camera or USB file transfer",
  "Lock it to chosen apps",
  "Configure apps, or install them without asking you",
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
      <Sheet visible={isOpen} onClose={closeSheet} title="Not fully managed">
        <AppText color="onSurfaceVariant">
          This device was already in use when it was enrolled, so {organizationName} cannot:
        </AppText>
        <Card>
          {WITHHELD_ABILITIES.map((ability) => (
            <PointRow key={ability} icon="close" text={ability} />
          ))}
        </Card>
        <AppText color="onSurfaceVariant">
          Full management needs a factory reset, which erases the device. Ask your administrator first.
        </AppText>
        <Button variant="tonal" label="Done" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
