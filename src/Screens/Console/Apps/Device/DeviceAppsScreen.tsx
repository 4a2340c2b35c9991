import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDeviceApps } from "../../../../Api/deviceApps.ts";
import { useIsOffline } from "../../../../Api/Connection/useApi.ts";
import { EmptyState } from "../../../../Components/EmptyState.tsx";
import { Fab } from "../../../../Components/Fab.tsx";
import { Notice } from "../../../../Components/Notice.tsx";
import { Screen } from "../../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../../Components/ScreenHeader.tsx";
import { useNow } from "../../../../Components/useNow.ts";
import { findUnavailableReason, OFFLINE_REASON } from "../../../../Model/Commands/commandBlockers.ts";
import { listDeviceAppItems, searchDeviceApps } from "../../../../Model/Apps/deviceApps.ts";
import { formatCount, joinDetails } from "../../../../Model/Text/formatText.ts";
import { spacing } from "../../../../Model/theme.ts";
import type { ConsoleScreenProps } from "../../../../Navigation/types.ts";
import { AppList } from "../AppList.tsx";
import { AppActionsSheet } from "./AppActionsSheet.tsx";
import { DeviceAppRow } from "./DeviceAppRow.tsx";
import { useAppOutcomeToasts } from "./useAppOutcomeToasts.ts";
import { useKnownDevice } from "./useKnownDevice.ts";

export function DeviceAppsScreen({ navigation, route }: ConsoleScreenProps<"DeviceApps">): ReactNode {
  const { deviceId } = route.params;
  const now = useNow();
  const isOffline = useIsOffline();
  const device = useKnownDevice(deviceId);
  const deviceApps = useDeviceApps(deviceId);
  const [search, setSearch] = useState("");
  const [openPackageName, setOpenPackageName] = useState<string | null>(null);
  useAppOutcomeToasts(deviceApps.data?.commands);

  const items = deviceApps.data && listDeviceAppItems(deviceApps.data);
  const openItem = items?.find(({ packageName }) => packageName === openPackageName);
  const appCount = deviceApps.data?.apps.length;
  const blockedReason = device ? findUnavailableReason(device, "installApp", "Installing") : null;
  const installAction = {
    icon: "plus",
    label: isOffline ? OFFLINE_REASON : "Install",
    onPress: () => {
      setSearch("");
      navigation.navigate("InstallApp", { deviceId });
    },
    disabled: isOffline || blockedReason !== null,
  } as const;

  return (
    <Screen
      header={
        <ScreenHeader
          title="Apps"
          subtitle={joinDetails(device?.name, appCount ? formatCount(appCount, "app") : null)}
          onBack={navigation.goBack}
        />
      }
      fab={items?.length ? <Fab {...installAction} /> : null}
    >
      {blockedReason !== null && (
        <View style={styles.notice}>
          <Notice tone="neutral" message={blockedReason} />
        </View>
      )}
      <AppList
        query={deviceApps}
        items={device && items && searchDeviceApps(items, search)}
        renderRow={(item) =>
          device && (
            <DeviceAppRow device={device} item={item} now={now} onOpen={() => setOpenPackageName(item.packageName)} />
          )
        }
        search={search}
        onSearchChange={setSearch}
        isFiltered={search.trim() !== ""}
        emptyState={
          <EmptyState
            icon="apps"
            title="No apps reported yet"
            message="The device sends its list of apps when it connects. You can already install one from the catalog."
            action={installAction}
          />
        }
      />
      {device && openItem && (
        <AppActionsSheet device={device} item={openItem} onClose={() => setOpenPackageName(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm } });
