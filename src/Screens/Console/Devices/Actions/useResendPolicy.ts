import { useSendCommand } from "../../../../Api/commands.ts";
import { describeError } from "../../../../Api/describeError.ts";
import type { Device } from "../../../../Api/types.ts";
import { useToast } from "../../../../Components/useToast.ts";

/** Unlike other commands it may be sent while one is open, because the server supersedes the older one. */
export function useResendPolicy(device: Device): { send: () => void; isPending: boolean } {
  const toast = useToast();
  const sendCommand = useSendCommand(device.id);
  const message =
    device.status === "active" ? `Policy sent to ${device.name}` : `The policy is waiting for ${device.name}`;
  const send = () =>
    sendCommand.mutate(
      { type: "applyPolicy", payload: {} },
      { onSuccess: () => toast.showSuccess(message), onError: (error) => toast.showError(describeError(error)) },
    );
  return { send, isPending: sendCommand.isPending };
}
