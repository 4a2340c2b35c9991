import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";
import { ConfirmSheet } from "./ConfirmSheet.tsx";

type DiscardGuard = {
  /** Render this anywhere in the screen. */
  discardSheet: ReactNode;
  /** Call this before navigating away after a save, so that the guard does not ask. */
  allowLeaving(): void;
};

/** Asks before the screen is removed while `hasEdits`. */
export function useDiscardGuard(hasEdits: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasEdits, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const discardEdits = () => {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  };
  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    discardSheet: (
      <ConfirmSheet
        visible={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        icon="pencil-off-outline"
        title="Discard changes?"
        message="Your changes haven’t been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onConfirm={discardEdits}
        destructive
      />
    ),
  };
}
