import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { DeviceLocation } from "../../../Api/locations.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { IconTile } from "../../../Components/IconTile.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { SearchSheet } from "../../../Components/SearchSheet.tsx";
import { Sheet } from "../../../Components/Sheet.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { formatAccuracy } from "../../../Model/Location/formatLocation.ts";
import { capitalizeFirst, formatNumber, joinDetails } from "../../../Model/Text/formatText.ts";
import { formatRelativeTime } from "../../../Model/Text/formatTime.ts";
import { toPin } from "../../../Model/Location/locationHistory.ts";
import { filterByName } from "../../../Model/Text/searchText.ts";
import { spacing } from "../../../Model/theme.ts";

/** A sheet's rows are not virtualized, so a long list is cut and gets a search field. */
const MAX_ROW_COUNT = 20;

type ListProps = { locations: DeviceLocation[]; onSelect: (location: DeviceLocation) => void };

type Props = ListProps & { visible: boolean; title: string; onClose: () => void };

export function DevicePickerSheet({ visible, title, locations, onSelect, onClose }: Props): ReactNode {
  if (!visible) return null;
  const selectLocation = (location: DeviceLocation) => {
    onClose();
    onSelect(location);
  };
  if (locations.length > MAX_ROW_COUNT) {
    return <LocationSearchSheet title={title} locations={locations} onSelect={selectLocation} onClose={onClose} />;
  }
  return (
    <Sheet visible title={title} onClose={onClose} flush>
      <LocationRows locations={filterByName(locations, "")} onSelect={selectLocation} />
    </Sheet>
  );
}

function LocationSearchSheet({ locations, onSelect, ...sheetProps }: Omit<Props, "visible">): ReactNode {
  const [search, setSearch] = useState("");
  const matches = filterByName(locations, search);
  return (
    <SearchSheet {...sheetProps} placeholder="Search name" value={search} onChangeText={setSearch}>
      <LocationRows locations={matches.slice(0, MAX_ROW_COUNT)} onSelect={onSelect} />
      {(matches.length === 0 || matches.length > MAX_ROW_COUNT) && (
        <AppText color="onSurfaceVariant" centered style={styles.note}>
          {matches.length === 0
            ? `No located device matches “${search.trim()}”.`
            : `${formatNumber(matches.length - MAX_ROW_COUNT)} more. Type a name to find one.`}
        </AppText>
      )}
    </SearchSheet>
  );
}

function LocationRows({ locations, onSelect }: ListProps): ReactNode {
  const now = useNow();
  return locations.map((location) => {
    const { icon, tone, statusText } = toPin(location);
    const age = capitalizeFirst(formatRelativeTime(location.recordedAt, now));
    const description = joinDetails(age, formatAccuracy(location.accuracyM));
    return (
      <ListRow
        key={location.id}
        leading={<IconTile icon={icon} tone={tone} />}
        title={location.name}
        description={description}
        accessibilityLabel={`${location.name}, ${description}, ${statusText}`}
        onPress={() => onSelect(location)}
      />
    );
  });
}

const styles = StyleSheet.create({ note: { padding: spacing.xl } });
