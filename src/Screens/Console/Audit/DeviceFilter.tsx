import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useDevices } from "../../../Api/devices.ts";
import type { Device } from "../../../Api/types.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { FilterChip } from "../../../Components/FilterChip.tsx";
import { OptionRow } from "../../../Components/OptionSheet.tsx";
import { PagingFooter } from "../../../Components/PagingFooter.tsx";
import { SearchSheet } from "../../../Components/SearchSheet.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import { useDebouncedValue } from "../../../Components/useDebouncedValue.ts";
import { MAX_SEARCH_LENGTH } from "../../../Model/Text/searchText.ts";
import { spacing } from "../../../Model/theme.ts";
import { QueryErrorState } from "../QueryStates.tsx";

export type NamedDevice = Pick<Device, "id" | "name">;

type Props = { value: NamedDevice | undefined; onChange: (device: NamedDevice | undefined) => void };

/** Unlike an `OptionFilter` it searches on the server, because a fleet is too large to list. */
export function DeviceFilter({ value, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectDevice = (device: NamedDevice | undefined) => {
    setIsOpen(false);
    onChange(device);
  };
  return (
    <>
      <FilterChip label="Device" valueLabel={value?.name} onPress={() => setIsOpen(true)} />
      {isOpen && <DeviceSheet value={value} onChange={selectDevice} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function DeviceSheet({ value, onChange, onClose }: Props & { onClose: () => void }): ReactNode {
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim() || undefined);
  const devices = useDevices({ search });
  return (
    <SearchSheet
      title="Device"
      placeholder="Search name or model"
      value={searchText}
      maxLength={MAX_SEARCH_LENGTH}
      onChangeText={setSearchText}
      onClose={onClose}
    >
      {search === undefined && (
        <OptionRow label="All" isSelected={value === undefined} onPress={() => onChange(undefined)} />
      )}
      {devices.data?.map(({ id, name, model }) => (
        <OptionRow
          key={id}
          label={name}
          description={model}
          isSelected={id === value?.id}
          onPress={() => onChange({ id, name })}
        />
      ))}
      {devices.data?.length === 0 && (
        <AppText color="onSurfaceVariant" centered style={styles.empty}>
          {search === undefined ? "No devices yet" : `No device matches “${search}”.`}
        </AppText>
      )}
      {devices.data === undefined &&
        (devices.isError ? <QueryErrorState query={devices} compact /> : <SkeletonRows label="Loading devices" />)}
      <PagingFooter query={devices} />
    </SearchSheet>
  );
}

const styles = StyleSheet.create({ empty: { padding: spacing.xl } });
