import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { describeError } from "../../../Api/describeError.ts";
import { useFileOperationRunner } from "../../../Api/Files/fileOperations.ts";
import { useIsOffline } from "../../../Api/Connection/useApi.ts";
import { Button } from "../../../Components/Button.tsx";
import { IconButton } from "../../../Components/IconButton.tsx";
import { useToast } from "../../../Components/useToast.ts";
import {
  canCancelOperation,
  isInProgress,
  isRunningLocally,
  getRequestTarget,
  type FileOperation,
} from "../../../Model/Files/fileOperation.ts";

type Props = { operation: FileOperation; onRetry: (operation: FileOperation) => void };

/** Cancel while the operation can be stopped; Retry and Dismiss after it has ended. */
export function OperationControls({ operation, onRetry }: Props): ReactNode {
  const runner = useFileOperationRunner();
  const toast = useToast();
  const isOffline = useIsOffline();
  const cancellation = useMutation({
    mutationFn: () => runner.cancelOperation(operation),
    onError: (error) => toast.showError(describeError(error)),
  });
  const { name } = getRequestTarget(operation.request);
  const recovery = operation.failure?.recovery ?? "none";

  if (isInProgress(operation)) {
    return (
      <IconButton
        icon="close"
        label={`Cancel ${name}`}
        onPress={() => cancellation.mutate()}
        pending={cancellation.isPending}
        disabled={!canCancelOperation(operation) || (isOffline && !isRunningLocally(operation))}
      />
    );
  }
  return (
    <>
      {recovery !== "none" && (
        <Button
          variant="text"
          label="Retry"
          accessibilityLabel={`Retry ${name}`}
          onPress={() => onRetry(operation)}
          disabled={isOffline}
        />
      )}
      <IconButton icon="close" label={`Dismiss ${name}`} onPress={() => runner.dismissOperation(operation)} />
    </>
  );
}
