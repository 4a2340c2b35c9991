import { useEffect, useEffectEvent, useRef } from "react";
import type { OperationOutcome } from "../../../Api/Files/FileOperationRunner.ts";
import { useFileOperationRunner } from "../../../Api/Files/fileOperations.ts";
import { useToast } from "../../../Components/useToast.ts";
import { isInProgress } from "../../../Model/Files/fileOperation.ts";
import { describeFailure, describeSuccess } from "../../../Model/Files/fileOperationText.ts";

/** Announces outcomes on whichever screen is open. Operations of one type that overlap share one toast. */
export function useFileOperationToasts(): void {
  const runner = useFileOperationRunner();
  const toast = useToast();
  const unannouncedOutcomes = useRef<OperationOutcome[]>([]);

  const announceOutcome = useEffectEvent((outcome: OperationOutcome) => {
    const { type } = outcome.operation.request;
    const outcomes = [...unannouncedOutcomes.current, outcome];
    const { operations } = runner.store.getState();
    const isLast = !operations.some((other) => other.request.type === type && isInProgress(other));
    unannouncedOutcomes.current = outcomes.filter(({ operation }) => !isLast || operation.request.type !== type);
    if (!isLast) return;

    const listRequests = (state: OperationOutcome["state"]) =>
      outcomes
        .filter((other) => other.state === state && other.operation.request.type === type)
        .map(({ operation }) => operation.request);
    const failureMessage = describeFailure(listRequests("failed"));
    const successMessage = describeSuccess(listRequests("succeeded"));
    if (failureMessage !== null) toast.showError(failureMessage);
    else if (successMessage !== null) toast.showSuccess(successMessage);
  });
  useEffect(() => runner.onOutcome((outcome) => announceOutcome(outcome)), [runner]);
}
