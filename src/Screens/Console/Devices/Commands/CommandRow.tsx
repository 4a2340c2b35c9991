import type { ReactNode } from "react";
import type { Command } from "../../../../Api/types.ts";
import { ListRow } from "../../../../Components/ListRow.tsx";
import { StatusChip } from "../../../../Components/StatusChip.tsx";
import { describeCommandStatus, getStateAppearance } from "../../../../Model/Commands/commandState.ts";
import { COMMAND_TYPES, getCommandSender, getCommandTitle } from "../../../../Model/Commands/commandText.ts";
import { joinDetails } from "../../../../Model/Text/formatText.ts";
import { formatRelativeTime } from "../../../../Model/Text/formatTime.ts";

type Props = { command: Command; ownEmail: string | undefined; now: number; onOpen: (commandId: string) => void };

export function CommandRow({ command, ownEmail, now, onOpen }: Props): ReactNode {
  const title = getCommandTitle(command);
  const state = getStateAppearance(command);
  const description =
    describeCommandStatus(command, now) ??
    joinDetails(getCommandSender(command, ownEmail), formatRelativeTime(command.createdAt, now));
  return (
    <ListRow
      icon={COMMAND_TYPES[command.type].icon}
      title={title}
      description={description}
      trailing={<StatusChip {...state} />}
      accessibilityLabel={`${title}, ${state.label}, ${description}`}
      onPress={() => onOpen(command.id)}
    />
  );
}
