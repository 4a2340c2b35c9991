import { useState, type ReactNode } from "react";
import { useAccount } from "../../../../Api/account.ts";
import { useCommandHistory } from "../../../../Api/commands.ts";
import type { KnownDevice } from "../../../../Api/devices.ts";
import { ListRow } from "../../../../Components/ListRow.tsx";
import { Section } from "../../../../Components/Section.tsx";
import { useNow } from "../../../../Components/useNow.ts";
import { isManaged } from "../../../../Model/Devices/deviceStatus.ts";
import { SectionPlaceholder } from "../../SectionPlaceholder.tsx";
import { CommandRow } from "./CommandRow.tsx";
import { CommandSheet } from "./CommandSheet.tsx";

const TITLE = "Recent commands";
const RECENT_COMMAND_COUNT = 4;

export function RecentCommands({
  device,
  onOpenHistory,
}: {
  device: KnownDevice;
  onOpenHistory: () => void;
}): ReactNode {
  const now = useNow();
  const ownEmail = useAccount().data?.email;
  const history = useCommandHistory(device.id);
  const [openCommandId, setOpenCommandId] = useState<string | null>(null);
  const commands = history.data;
  const openCommand = commands?.find((command) => command.id === openCommandId);

  if (commands === undefined) return <SectionPlaceholder title={TITLE} query={history} rowCount={2} />;
  // The empty state invites a command, which an unmanaged device does not take.
  if (commands.length === 0 && !isManaged(device)) return null;
  return (
    <>
      <Section title={TITLE}>
        {commands.length === 0 && (
          <ListRow icon="history" title="No commands yet" description="What you send appears here with its result." />
        )}
        {commands.slice(0, RECENT_COMMAND_COUNT).map((command) => (
          <CommandRow key={command.id} command={command} ownEmail={ownEmail} now={now} onOpen={setOpenCommandId} />
        ))}
        {commands.length > RECENT_COMMAND_COUNT && (
          <ListRow icon="history" title="All commands" chevron onPress={onOpenHistory} />
        )}
      </Section>
      {openCommand && (
        <CommandSheet
          device={device}
          command={openCommand}
          ownEmail={ownEmail}
          onClose={() => setOpenCommandId(null)}
        />
      )}
    </>
  );
}
