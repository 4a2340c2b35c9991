import type { ReactNode } from "react";
import type { CatalogApp } from "../../../../Api/catalog.ts";
import { useDeviceApps } from "../../../../Api/deviceApps.ts";
import { EmptyState } from "../../../../Components/EmptyState.tsx";
import { Screen } from "../../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../../Components/ScreenHeader.tsx";
import { StatusChip } from "../../../../Components/StatusChip.tsx";
import { isAppBusy, listDeviceAppItems } from "../../../../Model/Apps/deviceApps.ts";
import type { ConsoleScreenProps } from "../../../../Navigation/types.ts";
import { CatalogAppRow } from "../CatalogAppRow.tsx";
import { CatalogList } from "../CatalogList.tsx";
import { InstallButton } from "./InstallButton.tsx";
import { useKnownDevice } from "./useKnownDevice.ts";

/** Offers the catalog for one device, and returns to the device's apps once a command is sent. */
export function InstallAppScreen({ navigation, route }: ConsoleScreenProps<"InstallApp">): ReactNode {
  const { deviceId } = route.params;
  const device = useKnownDevice(deviceId);
  const deviceApps = useDeviceApps(deviceId).data;
  const items = deviceApps ? listDeviceAppItems(deviceApps) : [];

  const returnToDeviceApps = () => {
    if (navigation.isFocused()) navigation.goBack();
  };

  function renderRow(app: CatalogApp): ReactNode {
    const item = items.find(({ packageName }) => packageName === app.packageName);
    if (isAppBusy(item)) {
      return (
        <CatalogAppRow app={app} status={<StatusChip label="In progress" icon="progress-clock" tone="primary" />} />
      );
    }
    if (item?.app?.managed && !item.app.update) {
      return <CatalogAppRow app={app} status={<StatusChip label="Installed" icon="check" tone="success" />} />;
    }
    const verb = item?.app?.update ? "Update" : "Install";
    const action = device && (
      <InstallButton
        device={device}
        catalogAppId={app.id}
        verb={verb}
        appLabel={app.label}
        onSent={returnToDeviceApps}
      />
    );
    return <CatalogAppRow app={app} action={action} />;
  }

  return (
    <Screen header={<ScreenHeader title="Install app" subtitle={device?.name} onBack={navigation.goBack} />}>
      <CatalogList
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="apps"
            title="The catalog is empty"
            message="Add an installer file or a Google Play app to the catalog first."
            action={{ label: "Open catalog", onPress: () => navigation.popTo("Tabs", { screen: "Apps" }) }}
          />
        }
      />
    </Screen>
  );
}
