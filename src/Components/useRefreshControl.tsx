import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useTheme } from "./useTheme.ts";

/**
 * Returns the `refreshControl` of a list, which spins from a pull until `onRefresh` settles.
 * Background refetches do not show it.
 */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const theme = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (onRefresh === undefined) return undefined;

  const startRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      colors={[theme.primary]}
      progressBackgroundColor={theme.surface}
    />
  );
}
