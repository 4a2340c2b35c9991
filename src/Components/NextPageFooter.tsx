import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../Model/theme.ts";
import { Button } from "./Button.tsx";
import { Spinner } from "./Spinner.tsx";

type Props = { hasNextPage: boolean; isLoading: boolean; onLoad: () => void };

/** Ends a paged list. Scrolling loads the next page, so the button is seen only after that failed. */
export function NextPageFooter({ hasNextPage, isLoading, onLoad }: Props): ReactNode {
  if (!hasNextPage) return null;
  return (
    <View style={styles.footer}>
      {isLoading ? <Spinner label="Loading more" /> : <Button variant="text" label="Load more" onPress={onLoad} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: 64, alignItems: "center", justifyContent: "center", paddingVertical: spacing.sm },
});
