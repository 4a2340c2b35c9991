import { Fragment, useState, type ReactNode } from "react";
import { useAppLabels } from "../../../../../Api/kiosk.ts";
import { Divider } from "../../../../../Components/Card.tsx";
import { IconButton } from "../../../../../Components/IconButton.tsx";
import { IconTile } from "../../../../../Components/IconTile.tsx";
import { InitialTile } from "../../../../../Components/InitialTile.tsx";
import { ListRow } from "../../../../../Components/ListRow.tsx";
import { MAX_KIOSK_PACKAGE_COUNT } from "../../../../../Model/Policies/kioskPackages.ts";
import { AppPickerSheet } from "./AppPickerSheet.tsx";

type Props = {
  isSingleApp: boolean;
  packageNames: string[];
  onChange: (packageNames: string[]) => void;
  error: string | undefined;
};

export function KioskAppRows({ isSingleApp, packageNames, onChange, error }: Props): ReactNode {
  const labels = useAppLabels(packageNames);
  const [isPicking, setIsPicking] = useState(false);
  const isFull = !isSingleApp && packageNames.length >= MAX_KIOSK_PACKAGE_COUNT;
  const singleAppAction = packageNames.length === 0 ? "Choose app" : "Change app";

  const addPackage = (packageName: string) => {
    setIsPicking(false);
    onChange(isSingleApp ? [packageName] : [...packageNames, packageName]);
  };
  return (
    <>
      {packageNames.map((packageName) => {
        const label = labels[packageName];
        return (
          <Fragment key={packageName}>
            <ListRow
              leading={label ? <InitialTile label={label} /> : <IconTile icon="android" tone="neutral" />}
              title={label ?? packageName}
              description={label && packageName}
              action={
                <IconButton
                  icon="close"
                  label={`Remove ${label ?? packageName}`}
                  onPress={() => onChange(packageNames.filter((other) => other !== packageName))}
                />
              }
            />
            <Divider />
          </Fragment>
        );
      })}
      <ListRow
        leading={
          <IconTile icon={isSingleApp && packageNames.length > 0 ? "swap-horizontal" : "plus"} disabled={isFull} />
        }
        title={isSingleApp ? singleAppAction : "Add app"}
        description={error}
        descriptionColor={error ? "error" : undefined}
        disabledReason={isFull ? `A kiosk has at most ${MAX_KIOSK_PACKAGE_COUNT} apps.` : null}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <AppPickerSheet
          addedPackageNames={isSingleApp ? [] : packageNames}
          onPick={addPackage}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
