import { useState, type ReactNode } from "react";
import { useBulkAction, type BulkOutcome, type DeviceSelection } from "../../../../Api/bulkActions.ts";
import { describeError } from "../../../../Api/describeError.ts";
import { Button } from "../../../../Components/Button.tsx";
import { ConfirmSheet } from "../../../../Components/ConfirmSheet.tsx";
import { Notice } from "../../../../Components/Notice.tsx";
import { Sheet } from "../../../../Components/Sheet.tsx";
import { useToast } from "../../../../Components/useToast.ts";
import { describeSkipReason, listSkippedNames, type BulkChoice } from "../../../../Model/Commands/bulkActionText.ts";
import { formatCount, formatNumber, joinDetails } from "../../../../Model/Text/formatText.ts";
import { useServices } from "../../../../Services/ServicesContext.ts";

type Props = {
  choice: BulkChoice;
  selection: DeviceSelection;
  selectedCount: number;
  onCancel: () => void;
  onFinished: () => void;
};

/** Confirms an action on the selection, then lists the devices that were skipped, if any. */
export function BulkActionSheet({ choice, selection, selectedCount, onCancel, onFinished }: Props): ReactNode {
  const { cryptography } = useServices();
  const toast = useToast();
  const bulkAction = useBulkAction();
  // One ID for as long as the sheet is open, so that confirming again after a lost response repeats nothing.
  const [id] = useState(() => cryptography.createUuid());

  if (bulkAction.data?.skipped.length) {
    return <OutcomeSheet choice={choice} outcome={bulkAction.data} onClose={onFinished} />;
  }
  const finishUnlessSkipped = ({ appliedCount, skipped }: BulkOutcome) => {
    if (skipped.length > 0) return;
    toast.showSuccess(choice.formatResult(formatCount(appliedCount, "device")));
    onFinished();
  };
  return (
    <ConfirmSheet
      visible
      onClose={onCancel}
      icon={choice.icon}
      title={choice.formatQuestion(formatCount(selectedCount, "device"))}
      message={choice.consequence}
      confirmLabel={`${choice.verb} ${formatNumber(selectedCount)}`}
      onConfirm={() => bulkAction.mutate({ id, selection, action: choice.action }, { onSuccess: finishUnlessSkipped })}
      pending={bulkAction.isPending}
      error={bulkAction.error && describeError(bulkAction.error)}
    />
  );
}

function OutcomeSheet({
  choice,
  outcome,
  onClose,
}: {
  choice: BulkChoice;
  outcome: BulkOutcome;
  onClose: () => void;
}): ReactNode {
  const { appliedCount, skipped } = outcome;
  const skippedCount = skipped.reduce((sum, { count }) => sum + count, 0);
  return (
    <Sheet
      visible
      onClose={onClose}
      title={appliedCount > 0 ? choice.formatResult(formatCount(appliedCount, "device")) : "No device was affected"}
      subtitle={`${formatCount(skippedCount, "device")} skipped`}
      footer={<Button variant="tonal" label="Done" onPress={onClose} />}
    >
      {skipped.map((devices) => (
        <Notice
          key={devices.reason}
          tone={devices.reason === "unchanged" ? "neutral" : "warning"}
          title={joinDetails(describeSkipReason(devices), formatNumber(devices.count))}
          message={listSkippedNames(devices)}
        />
      ))}
    </Sheet>
  );
}
