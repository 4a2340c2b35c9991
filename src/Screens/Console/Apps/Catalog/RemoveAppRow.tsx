import { useState, type ReactNode } from "react";
import { useRemoveCatalogApp, type CatalogApp } from "../../../../Api/catalog.ts";
import { describeError } from "../../../../Api/describeError.ts";
import { useIsOffline } from "../../../../Api/Connection/useApi.ts";
import { Card } from "../../../../Components/Card.tsx";
import { ConfirmSheet } from "../../../../Components/ConfirmSheet.tsx";
import { ListRow } from "../../../../Components/ListRow.tsx";
import { useToast } from "../../../../Components/useToast.ts";
import { OFFLINE_REASON } from "../../../../Model/Commands/commandBlockers.ts";

export function RemoveAppRow({ app, onRemoved }: { app: CatalogApp; onRemoved: () => void }): ReactNode {
  const toast = useToast();
  const isOffline = useIsOffline();
  const removeApp = useRemoveCatalogApp();
  const [isConfirming, setIsConfirming] = useState(false);

  const closeSheet = () => {
    setIsConfirming(false);
    removeApp.reset();
  };
  const confirmRemoval = () =>
    removeApp.mutate(app.id, {
      onSuccess: () => {
        closeSheet();
        onRemoved();
        toast.showSuccess(`${app.label} removed`);
      },
    });
  return (
    <>
      <Card>
        <ListRow
          icon="trash-can-outline"
          title="Remove from catalog"
          destructive
          disabledReason={isOffline ? OFFLINE_REASON : null}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      <ConfirmSheet
        visible={isConfirming}
        destructive
        onClose={closeSheet}
        icon="package-variant-closed-minus"
        title={`Remove ${app.label}?`}
        message="It can no longer be installed or updated from the catalog. Devices that have it keep it."
        confirmLabel="Remove app"
        onConfirm={confirmRemoval}
        pending={removeApp.isPending}
        error={removeApp.error && describeError(removeApp.error)}
      />
    </>
  );
}
