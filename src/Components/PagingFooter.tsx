import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../Model/theme.ts";
import { Button } from "./Button.tsx";
import { Spinner } from "./Spinner.tsx";

/** Does nothing while a page loads, because a list reports its end repeatedly. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
}

/** Ends a paged list. Scrolling loads the next page, so the button is seen only after that failed. */
export function PagingFooter({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  if (!query.hasNextPage) return null;
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage ? (
        <Spinner label="Loading more" />
      ) : (
        <Button variant="text" label="Load more" onPress={() => loadNextPage(query)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: 64, alignItems: "center", justifyContent: "center", paddingVertical: spacing.sm },
});
