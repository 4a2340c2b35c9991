import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { usePendingAction } from "./usePendingAction.ts";
import { useTheme } from "./useTheme.ts";

/**
 * Returns the `refreshControl` of a list, which spins from a pull until `onRefresh` settles.
 * Background refetches do not show it.
 */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const theme = useTheme();
  const refresh = usePendingAction(onRefresh);
  if (onRefresh === undefined) return undefined;
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={refresh.runAction}
      colors={[theme.primary]}
      progressBackgroundColor={theme.surface}
    />
  );
}
