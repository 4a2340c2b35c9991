import { FlashList } from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CardSegment } from "../../../Components/Card.tsx";
import { EmptyState } from "../../../Components/EmptyState.tsx";
import { FAB_CLEARANCE } from "../../../Components/Fab.tsx";
import { SearchBar } from "../../../Components/SearchBar.tsx";
import { SkeletonCards } from "../../../Components/Skeleton.tsx";
import { useRefreshControl } from "../../../Components/useRefreshControl.tsx";
import { MAX_SEARCH_LENGTH } from "../../../Model/Text/searchText.ts";
import { spacing } from "../../../Model/theme.ts";
import { QueryErrorState, StaleDataNotice } from "../QueryStates.tsx";

type Props<Item> = {
  query: Pick<UseQueryResult, "data" | "error" | "isError" | "isFetching" | "dataUpdatedAt"> & {
    refetch: () => Promise<unknown>;
  };
  /** Undefined while they load. */
  items: Item[] | undefined;
  renderRow: (item: Item) => ReactNode;
  search: string;
  onSearchChange: (search: string) => void;
  /** Whether `items` are the result of a search, which can lag behind `search`. */
  isFiltered: boolean;
  /** Shown when there is no app to search for. */
  emptyState: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
};

/** A searchable list of apps with all of its states. */
export function AppList<Item extends { packageName: string }>(props: Props<Item>): ReactNode {
  const { query, items, renderRow, search, onSearchChange, isFiltered, emptyState, footer, onEndReached } = props;
  const refreshControl = useRefreshControl(query.refetch);
  const [listHeight, setListHeight] = useState(0);
  const hasFailed = query.data === undefined && query.isError;
  const hasSearchBar = isFiltered || search !== "" || !(hasFailed || items?.length === 0);

  function renderPlaceholder(): ReactNode {
    if (hasFailed) return <QueryErrorState query={query} compact={hasSearchBar} />;
    if (items === undefined) return <SkeletonCards cardCount={5} label="Loading apps" />;
    if (!isFiltered) return emptyState;
    return (
      <EmptyState
        compact
        icon="magnify"
        tone="neutral"
        title="No results"
        message="No app has that name or package name."
        action={{ label: "Clear filters", onPress: () => onSearchChange("") }}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        {query.data !== undefined && <StaleDataNotice query={query} spaced />}
        {hasSearchBar && (
          <View style={styles.search}>
            <SearchBar
              placeholder="Search name or package"
              value={search}
              onChangeText={onSearchChange}
              maxLength={MAX_SEARCH_LENGTH}
            />
          </View>
        )}
      </View>
      <View style={styles.list} onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}>
        <FlashList
          data={items}
          keyExtractor={(item) => item.packageName}
          renderItem={({ item }) => (
            <CardSegment isFirst={item === items?.[0]} isLast={item === items?.at(-1)}>
              {/* A recycled row must not keep the pending request of another app. */}
              <View key={item.packageName}>{renderRow(item)}</View>
            </CardSegment>
          )}
          ListEmptyComponent={
            <View style={!hasSearchBar && { minHeight: listHeight - FAB_CLEARANCE }}>{renderPlaceholder()}</View>
          }
          ListFooterComponent={<>{footer}</>}
          onEndReached={onEndReached}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.md },
  search: { marginBottom: spacing.sm },
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.md, paddingBottom: FAB_CLEARANCE },
});
