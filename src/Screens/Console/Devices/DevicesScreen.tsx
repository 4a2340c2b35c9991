import { useState, type ReactNode } from "react";
import { useMembership } from "../../../Api/account.ts";
import { useDeviceCounts, useDevices, type DeviceFilter } from "../../../Api/devices.ts";
import { useIsOffline } from "../../../Api/Connection/useApi.ts";
import { Fab } from "../../../Components/Fab.tsx";
import { IconButton } from "../../../Components/IconButton.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { TabHeader } from "../../../Components/TabHeader.tsx";
import { useDebouncedValue } from "../../../Components/useDebouncedValue.ts";
import { OFFLINE_REASON } from "../../../Model/Commands/commandBlockers.ts";
import { countSelectedDevices } from "../../../Model/Devices/deviceSelection.ts";
import { formatCount, joinDetails } from "../../../Model/Text/formatText.ts";
import type { ConsoleTabProps } from "../../../Navigation/types.ts";
import { DeviceFilters } from "./List/DeviceFilters.tsx";
import { DeviceList } from "./List/DeviceList.tsx";
import { DeviceListPlaceholder } from "./List/DeviceListPlaceholder.tsx";
import { BulkActionBar } from "./Selection/BulkActionBar.tsx";
import { SelectionHeader } from "./Selection/SelectionHeader.tsx";
import { useDeviceSelection } from "./Selection/useDeviceSelection.ts";

export function DevicesScreen({ navigation }: ConsoleTabProps<"Devices">): ReactNode {
  const { organization } = useMembership();
  const isOffline = useIsOffline();
  const [filter, setFilter] = useState<DeviceFilter>({});
  const search = useDebouncedValue(filter.search?.trim() || undefined);
  const appliedFilter = { ...filter, search };
  const devices = useDevices(appliedFilter);
  const counts = useDeviceCounts();
  const { selection, toggleSelected, selectAllMatches, clearSelection } = useDeviceSelection(appliedFilter);
  // Outside selection mode this shares the query above, so that a search costs no second request.
  const matchCount = useDeviceCounts(selection ? appliedFilter : {}).data?.total;
  const selectedCount = selection ? countSelectedDevices(selection, matchCount ?? 0, devices.data ?? []) : 0;

  const totalCount = counts.data?.total;
  const isFiltered = Object.values(appliedFilter).some((value) => value !== undefined);
  // Placeholder data belongs to the previous filter, so it says nothing about the whole organization.
  const isFleetEmpty = !isFiltered && !devices.isPlaceholderData && devices.data?.length === 0;
  const isUnavailable = !isFiltered && devices.data === undefined && devices.isError;
  const hasControls = !isFleetEmpty && !isUnavailable;
  // Without rows, the button would cover the placeholder's own action on a small phone.
  const hasFab = hasControls && !selection && devices.data?.length !== 0;
  const refreshAll = () => Promise.all([devices.refetch(), counts.refetch()]);
  const openEnrollment = () => navigation.navigate("EnrollDevice");

  return (
    <Screen
      header={
        selection ? (
          <SelectionHeader
            selectedCount={selectedCount}
            matchCount={matchCount}
            isAllSelected={selection.type === "filter" && selectedCount === matchCount}
            isFiltered={isFiltered}
            onSelectAll={selectAllMatches}
            onClose={clearSelection}
          />
        ) : (
          <TabHeader
            title="Devices"
            subtitle={joinDetails(organization.name, totalCount ? formatCount(totalCount, "device") : null)}
            actions={<IconButton icon="history" label="Audit log" onPress={() => navigation.navigate("AuditLog")} />}
          />
        )
      }
      footer={
        selection && <BulkActionBar selection={selection} selectedCount={selectedCount} onFinished={clearSelection} />
      }
      fab={
        hasFab && (
          <Fab
            icon="plus"
            label={isOffline ? OFFLINE_REASON : "Enroll"}
            onPress={openEnrollment}
            disabled={isOffline}
          />
        )
      }
    >
      <DeviceList
        devices={devices}
        onRefresh={refreshAll}
        onOpenDevice={(deviceId) => navigation.navigate("DeviceDetail", { deviceId })}
        selection={selection}
        onToggleSelected={toggleSelected}
        controls={hasControls && <DeviceFilters filter={filter} onChange={setFilter} counts={counts.data} />}
        placeholder={
          <DeviceListPlaceholder
            devices={devices}
            isFiltered={isFiltered}
            onRetry={refreshAll}
            onClearFilters={() => setFilter({})}
            onEnroll={openEnrollment}
          />
        }
      />
    </Screen>
  );
}
