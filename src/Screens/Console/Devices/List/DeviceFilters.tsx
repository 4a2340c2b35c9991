import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { DeviceFilter } from "../../../../Api/devices.ts";
import { useGroups } from "../../../../Api/groups.ts";
import type { Schemas } from "../../../../Api/types.ts";
import { CountTile } from "../../../../Components/CountTile.tsx";
import { FilterChipRow } from "../../../../Components/FilterChip.tsx";
import { OptionFilter } from "../../../../Components/OptionFilter.tsx";
import type { Option } from "../../../../Components/OptionSheet.tsx";
import { SearchBar } from "../../../../Components/SearchBar.tsx";
import { DEVICE_STATUSES, type DeviceStatus } from "../../../../Model/Devices/deviceStatus.ts";
import { formatCount } from "../../../../Model/Text/formatText.ts";
import { MAX_SEARCH_LENGTH } from "../../../../Model/Text/searchText.ts";
import { spacing } from "../../../../Model/theme.ts";
import type { ConsoleNavigation } from "../../../../Navigation/types.ts";

const STATUS_OPTIONS: Option<DeviceStatus>[] = Object.entries(DEVICE_STATUSES).map(
  ([status, { label, description }]) => ({
    value: status as DeviceStatus,
    label,
    description,
  }),
);

const COMPLIANCE_OPTIONS: Option<DeviceFilter["compliance"]>[] = [
  { value: "compliant", label: "Compliant" },
  { value: "nonCompliant", label: "Non-compliant" },
];

type Props = {
  filter: DeviceFilter;
  onChange: (filter: DeviceFilter) => void;
  /** Of the whole organization. */
  counts: Schemas["DeviceCounts"] | undefined;
};

export function DeviceFilters({ filter, onChange, counts }: Props): ReactNode {
  const navigation = useNavigation<ConsoleNavigation>();
  const groups = useGroups().data ?? [];
  const groupOptions: Option<string>[] = [
    ...groups.map((group) => ({
      value: group.id,
      label: group.name,
      description: formatCount(group.deviceCount, "device"),
    })),
    { value: "none", label: "No group" },
  ];
  // A tile replaces the filter, so that the list holds exactly the devices that the tile counts.
  const toggleStatus = (status: DeviceStatus) =>
    onChange(filter.status === status ? { ...filter, status: undefined } : { status });
  const isNonCompliantSelected = filter.compliance === "nonCompliant";
  const toggleNonCompliant = () =>
    onChange(isNonCompliantSelected ? { ...filter, compliance: undefined } : { compliance: "nonCompliant" });

  return (
    <View>
      <SearchBar
        placeholder="Search name or model"
        value={filter.search ?? ""}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={(search) => onChange({ ...filter, search })}
      />
      <View style={styles.tiles}>
        <CountTile
          label="Active"
          tone="success"
          count={counts?.active}
          selected={filter.status === "active"}
          onPress={() => toggleStatus("active")}
        />
        <CountTile
          label="Offline"
          tone="neutral"
          count={counts?.offline}
          selected={filter.status === "offline"}
          onPress={() => toggleStatus("offline")}
        />
        <CountTile
          label="Non-compliant"
          tone="error"
          fitLabel
          count={counts?.nonCompliant}
          selected={isNonCompliantSelected}
          onPress={toggleNonCompliant}
        />
      </View>
      <FilterChipRow>
        <OptionFilter
          label="Status"
          options={STATUS_OPTIONS}
          value={filter.status}
          onChange={(status) => onChange({ ...filter, status })}
        />
        <OptionFilter
          label="Group"
          options={groupOptions}
          value={filter.groupId}
          onChange={(groupId) => onChange({ ...filter, groupId })}
          action={{ label: "Manage groups", icon: "folder-cog-outline", onPress: () => navigation.navigate("Groups") }}
        />
        <OptionFilter
          label="Compliance"
          options={COMPLIANCE_OPTIONS}
          value={filter.compliance}
          onChange={(compliance) => onChange({ ...filter, compliance })}
        />
      </FilterChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: spacing.sm, marginTop: spacing.sm, marginBottom: 1 },
});
