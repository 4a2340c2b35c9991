import type { ReactNode } from "react";
import { Button } from "../../../Components/Button.tsx";
import { Card } from "../../../Components/Card.tsx";
import { Illustration } from "../../../Components/Illustration.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { PointRow } from "../PointRow.tsx";
import type { BatteryExemption } from "../useBatteryExemption.ts";

type Props = { exemption: BatteryExemption; header: ReactNode; onSkip: () => void };

export function BatteryStep({ exemption, header, onSkip }: Props): ReactNode {
  return (
    <Screen
      scroll
      header={header}
      plainFooter
      footer={
        <>
          <Button label="Allow" onPress={exemption.requestExemption} pending={exemption.isRequesting} />
          <Button variant="text" label="Skip for now" onPress={onSkip} />
        </>
      }
    >
      <Illustration
        anchored
        icon="battery-sync-outline"
        title="Stay reachable"
        message="Android pauses apps while the screen is off. Let Tetherline run, so that actions arrive at once."
      >
        <Card divided>
          <PointRow icon="check" color="success" text="One idle connection to your server" />
          <PointRow icon="close" text="No change for other apps" />
          <PointRow icon="eye-outline" color="primary" text="Its use shows in the battery settings" />
        </Card>
      </Illustration>
    </Screen>
  );
}
