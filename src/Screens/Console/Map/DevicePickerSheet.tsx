import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { DeviceLocation } from "../../../Api/locations.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { IconTile } from "../../../Components/IconTile.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Sheet } from "../../../Components/Sheet.tsx";
import { TextField } from "../../../Components/TextField.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { formatAccuracy } from "../../../Model/formatLocation.ts";
import { capitalizeFirst, formatNumber, joinDetails } from "../../../Model/formatText.ts";
import { formatRelativeTime } from "../../../Model/formatTime.ts";
import { toPin } from "../../../Model/locationHistory.ts";
import { filterByName } from "../../../Model/searchText.ts";
import { spacing } from "../../../Model/theme.ts";

/** A sheet's rows are not virtualized, so a long list is cut and gets a search field. */
const MAX_ROW_COUNT = 20;

type ListProps = { locations: DeviceLocation[]; onSelect: (location: DeviceLocation) => void };

type Props = ListProps & { visible: boolean; title: string; onClose: () => void };

export function DevicePickerSheet({ locations, onSelect, ...sheetProps }: Props): ReactNode {
  const selectLocation = (location: DeviceLocation) => {
    sheetProps.onClose();
    onSelect(location);
  };
  return (
    <Sheet {...sheetProps} flush>
      <LocationList locations={locations} onSelect={selectLocation} />
    </Sheet>
  );
}

function LocationList({ locations, onSelect }: ListProps): ReactNode {
  const now = useNow();
  const [search, setSearch] = useState("");
  const matches = filterByName(locations, search);
  return (
    <>
      {locations.length > MAX_ROW_COUNT && (
        <View style={styles.inset}>
          <TextField label="Device name" value={search} onChangeText={setSearch} autoCorrect={false} />
        </View>
      )}
      {matches.slice(0, MAX_ROW_COUNT).map((location) => {
        const { icon, tone } = toPin(location);
        const age = capitalizeFirst(formatRelativeTime(location.recordedAt, now));
        return (
          <ListRow
            key={location.id}
            leading={<IconTile icon={icon} tone={tone} />}
            title={location.name}
            description={joinDetails(age, formatAccuracy(location.accuracyM))}
            onPress={() => onSelect(location)}
          />
        );
      })}
      {(matches.length === 0 || matches.length > MAX_ROW_COUNT) && (
        <AppText variant="secondary" style={styles.inset}>
          {matches.length === 0
            ? "No located device has that name."
            : `${formatNumber(matches.length - MAX_ROW_COUNT)} more. Type a name to find one.`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: 14, paddingVertical: spacing.sm } });
