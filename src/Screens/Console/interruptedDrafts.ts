import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useMembership } from "../../Api/account.ts";
import { storeDraft, takeDrafts } from "../../Api/draftStorage.ts";
import { useSessionStore } from "../../Api/Connection/sessionStore.ts";
import { useToast } from "../../Components/useToast.ts";
import type { ConsoleNavigation, ConsoleStackParams } from "../../Navigation/types.ts";
import { useServices } from "../../Services/ServicesContext.ts";

/** The tab below each reopened editor. */
const EDITOR_TABS = {
  NewPolicy: "Policies",
  PolicyEditor: "Policies",
  CatalogAppEditor: "Apps",
  AppConfig: "Devices",
  GeofenceEditor: "Map",
} as const;

type EditorName = keyof typeof EDITOR_TABS;
type EditorRoute = { [Name in EditorName]: { name: Name; params: ConsoleStackParams[Name] } }[EditorName];

/**
 * Stores `route` if the server rejects the session while `hasEdits`, which unmounts the editor without asking.
 * `route.params` must be serializable as JSON and contain the edits.
 */
export function useDraftBackup(hasEdits: boolean, route: EditorRoute): void {
  const { secureStorage } = useServices();
  const { adminId } = useMembership();
  const backUpDraft = useEffectEvent(() => {
    if (hasEdits) void storeDraft(secureStorage, adminId, route);
  });
  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        if (state.wasRejected && !previousState.wasRejected) backUpDraft();
      }),
    [],
  );
}

/** Reopens each editor that `useDraftBackup` stored for the signed-in administrator. */
export function useDraftRestoration(): void {
  const navigation = useNavigation<ConsoleNavigation>();
  const toast = useToast();
  const { secureStorage } = useServices();
  const { adminId } = useMembership();
  const openEditors = useEffectEvent((routes: EditorRoute[]) => {
    const [firstRoute] = routes;
    if (firstRoute === undefined) return;
    navigation.navigate("Tabs", { screen: EDITOR_TABS[firstRoute.name] });
    // The device's apps show the outcome of a configuration after its editor closes.
    if (firstRoute.name === "AppConfig") navigation.push("DeviceApps", { deviceId: firstRoute.params.deviceId });
    for (const { name, params } of routes) navigation.dispatch(StackActions.push(name, params));
    toast.showSuccess("Unsaved draft restored");
  });
  useEffect(() => {
    void takeDrafts(secureStorage, adminId).then((drafts) => openEditors(drafts as EditorRoute[]));
  }, [secureStorage, adminId]);
}
