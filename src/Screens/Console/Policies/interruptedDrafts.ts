import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useMembership } from "../../../Api/account.ts";
import { storeDraft, takeDrafts, type InterruptedDraft } from "../../../Api/policyDraftStorage.ts";
import { useSessionStore } from "../../../Api/sessionStore.ts";
import { useToast } from "../../../Components/useToast.ts";
import type { ConsoleNavigation } from "../../../Navigation/types.ts";
import { useServices } from "../../../Services/ServicesContext.ts";

/** Stores `draft` if the server rejects the session, which unmounts the editor without asking. Null stores nothing. */
export function useDraftBackup(draft: InterruptedDraft | null): void {
  const { secureStorage } = useServices();
  const { adminId } = useMembership();
  const backUpDraft = useEffectEvent(() => {
    if (draft) void storeDraft(secureStorage, adminId, draft);
  });
  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        if (state.wasRejected && !previousState.wasRejected) backUpDraft();
      }),
    [],
  );
}

/** Reopens the editor of each draft that `useDraftBackup` stored for the signed-in administrator. */
export function useDraftRestoration(): void {
  const navigation = useNavigation<ConsoleNavigation>();
  const toast = useToast();
  const { secureStorage } = useServices();
  const { adminId } = useMembership();
  const openEditors = useEffectEvent((drafts: InterruptedDraft[]) => {
    if (drafts.length === 0) return;
    navigation.navigate("Tabs", { screen: "Policies" });
    for (const { base, values } of drafts) {
      if (base === null) navigation.push("NewPolicy", { values });
      else navigation.push("PolicyEditor", { policyId: base.id, restoredDraft: { base, values } });
    }
    toast.showSuccess("Unsaved draft restored");
  });
  useEffect(() => {
    void takeDrafts(secureStorage, adminId).then((drafts) => openEditors(drafts));
  }, [secureStorage, adminId]);
}
