import { useIsRestoring } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAccount, useSignOut } from "../../../Api/account.ts";
import { describeError } from "../../../Api/describeError.ts";
import { useIsOffline } from "../../../Api/Connection/useApi.ts";
import { Button } from "../../../Components/Button.tsx";
import { ErrorState } from "../../../Components/ErrorState.tsx";
import { Logo } from "../../../Components/Logo.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { Spinner } from "../../../Components/Spinner.tsx";
import { spacing } from "../../../Model/theme.ts";

/** Shown while neither the cache nor the server has told which organization the user belongs to. */
export function AccountLoadingScreen(): ReactNode {
  const account = useAccount();
  const isRestoring = useIsRestoring();
  const isOffline = useIsOffline();
  const signOut = useSignOut();
  if (account.error) {
    return (
      <Screen scroll plainFooter footer={<Button variant="text" label="Sign out" onPress={signOut} />}>
        <ErrorState message={describeError(account.error)} isOffline={isOffline} onRetry={account.refetch} />
      </Screen>
    );
  }
  return (
    <Screen>
      {!isRestoring && (
        <View style={styles.loading}>
          <Logo size={88} />
          <Spinner label="Opening the console" />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.xl },
});
