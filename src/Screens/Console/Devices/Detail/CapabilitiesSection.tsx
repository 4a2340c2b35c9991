import type { ReactNode } from "react";
import type { DeviceDetail } from "../../../../Api/types.ts";
import { ListRow } from "../../../../Components/ListRow.tsx";
import { Section } from "../../../../Components/Section.tsx";
import { StatusChip } from "../../../../Components/StatusChip.tsx";
import { CAPABILITIES, CAPABILITY_NAMES, describePartialManagement } from "../../../../Model/Devices/capabilities.ts";
import { AccessibilityHelpRow } from "../../Sessions/AccessibilityHelpRow.tsx";

export function CapabilitiesSection({ device }: { device: DeviceDetail }): ReactNode {
  const isFullyManaged = device.capabilities.includes("deviceOwner");
  const canWipe = !device.blockedCommands.some(
    ({ type, reason }) => type === "wipe" && reason === "needs_device_owner",
  );
  return (
    <Section title="Capabilities" footnote={isFullyManaged ? undefined : describePartialManagement(canWipe)}>
      {CAPABILITY_NAMES.map((name) => (
        <ListRow
          key={name}
          icon={CAPABILITIES[name].icon}
          title={CAPABILITIES[name].label}
          description={CAPABILITIES[name].purpose}
          trailing={
            device.capabilities.includes(name) ? (
              <StatusChip label="On" icon="check" tone="success" />
            ) : (
              <StatusChip
                label="Missing"
                icon="minus"
                tone={device.violations.includes(`capability:${name}`) ? "error" : "neutral"}
              />
            )
          }
        />
      ))}
      {!device.capabilities.includes("accessibility") && <AccessibilityHelpRow />}
    </Section>
  );
}
