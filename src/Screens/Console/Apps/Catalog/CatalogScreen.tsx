import { useState, type ReactNode } from "react";
import { useMembership } from "../../../../Api/account.ts";
import { useCatalog } from "../../../../Api/catalog.ts";
import { useIsOffline } from "../../../../Api/Connection/useApi.ts";
import { EmptyState } from "../../../../Components/EmptyState.tsx";
import { Fab } from "../../../../Components/Fab.tsx";
import { MenuSheet } from "../../../../Components/Menu.tsx";
import { Screen } from "../../../../Components/Screen.tsx";
import { TabHeader } from "../../../../Components/TabHeader.tsx";
import { OFFLINE_REASON } from "../../../../Model/Commands/commandBlockers.ts";
import { MAX_FILE_SIZE_TEXT } from "../../../../Model/Files/fileSize.ts";
import { formatCount, joinDetails } from "../../../../Model/Text/formatText.ts";
import type { ConsoleTabProps } from "../../../../Navigation/types.ts";
import { CatalogAppRow } from "../CatalogAppRow.tsx";
import { CatalogList } from "../CatalogList.tsx";
import { useInstallerPicker } from "./useInstallerPicker.ts";

export function CatalogScreen({ navigation }: ConsoleTabProps<"Apps">): ReactNode {
  const isOffline = useIsOffline();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const { organization } = useMembership();
  const catalog = useCatalog(undefined);
  const appCount = catalog.data?.length ?? 0;
  // The server sends no total, so the count is known only once every page is loaded.
  const countText = appCount > 0 && !catalog.hasNextPage && formatCount(appCount, "app");
  const pickInstaller = useInstallerPicker((file) => navigation.navigate("CatalogAppEditor", { file }));

  const addAction = {
    icon: "plus",
    label: isOffline ? OFFLINE_REASON : "Add app",
    onPress: () => setIsChoosingSource(true),
    disabled: isOffline,
  } as const;

  return (
    <Screen
      header={<TabHeader title="Apps" subtitle={joinDetails(`${organization.name} catalog`, countText)} />}
      fab={appCount > 0 && <Fab {...addAction} />}
    >
      <CatalogList
        renderRow={(app) => (
          <CatalogAppRow app={app} onPress={() => navigation.navigate("CatalogAppEditor", { app })} />
        )}
        emptyState={
          <EmptyState
            icon="apps"
            title="No apps yet"
            message="Add an installer file or a Google Play app, then install it from a device’s page."
            action={addAction}
          />
        }
      />
      <MenuSheet
        visible={isChoosingSource}
        onClose={() => setIsChoosingSource(false)}
        title="Add app"
        items={[
          {
            icon: "file-upload-outline",
            label: "Installer file",
            description: `An APK of up to ${MAX_FILE_SIZE_TEXT}. Fully managed devices install it silently.`,
            onPress: pickInstaller,
          },
          {
            icon: "google-play",
            label: "Google Play app",
            description: "The device opens its listing for the device user to install.",
            onPress: () => navigation.navigate("CatalogAppEditor", {}),
          },
        ]}
      />
    </Screen>
  );
}
