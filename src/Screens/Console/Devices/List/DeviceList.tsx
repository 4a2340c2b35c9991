import { FlashList } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { DeviceSelection } from "../../../../Api/bulkActions.ts";
import type { Device } from "../../../../Api/types.ts";
import { FAB_CLEARANCE } from "../../../../Components/Fab.tsx";
import { loadNextPage, PagingFooter } from "../../../../Components/PagingFooter.tsx";
import { useNow } from "../../../../Components/useNow.ts";
import { useRefreshControl } from "../../../../Components/useRefreshControl.tsx";
import { isDeviceSelected } from "../../../../Model/Devices/deviceSelection.ts";
import { spacing } from "../../../../Model/theme.ts";
import { StaleDataNotice } from "../../QueryStates.tsx";
import { DeviceRow } from "./DeviceRow.tsx";

type Props = {
  devices: UseInfiniteQueryResult<Device[]>;
  /** Scrolls with the rows, which leaves a small phone's screen to them. */
  controls: ReactNode;
  /** Shown instead of rows when there are none. */
  placeholder: ReactNode;
  onRefresh: () => Promise<unknown>;
  onOpenDevice: (deviceId: string) => void;
  selection: DeviceSelection | null;
  onToggleSelected: (deviceId: string) => void;
};

export function DeviceList({
  devices,
  controls,
  placeholder,
  onRefresh,
  onOpenDevice,
  selection,
  onToggleSelected,
}: Props): ReactNode {
  const now = useNow();
  const refreshControl = useRefreshControl(onRefresh);
  const [listHeight, setListHeight] = useState(0);
  return (
    <View style={styles.container} onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}>
      {devices.data !== undefined && (
        <View style={styles.notice}>
          <StaleDataNotice query={devices} onRetry={onRefresh} spaced />
        </View>
      )}
      <FlashList
        data={devices.data}
        keyExtractor={(device) => device.id}
        renderItem={({ item }) => (
          <DeviceRow
            device={item}
            now={now}
            isSelected={selection ? isDeviceSelected(selection, item.id) : undefined}
            onOpen={onOpenDevice}
            onToggleSelected={onToggleSelected}
          />
        )}
        ListHeaderComponent={<>{controls}</>}
        ListEmptyComponent={<View style={!controls && { minHeight: listHeight - FAB_CLEARANCE }}>{placeholder}</View>}
        ListFooterComponent={<PagingFooter query={devices} />}
        onEndReached={() => loadNextPage(devices)}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  notice: { paddingHorizontal: spacing.md },
  content: { paddingHorizontal: spacing.md, paddingBottom: FAB_CLEARANCE },
});
