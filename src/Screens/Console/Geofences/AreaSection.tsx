import { useState, type ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { describeError } from "../../../Api/describeError.ts";
import { useDeviceLocations } from "../../../Api/locations.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Card, Divider } from "../../../Components/Card.tsx";
import { Icon } from "../../../Components/Icon.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { MapView } from "../../../Components/Map/MapView.tsx";
import { SectionTitle } from "../../../Components/Section.tsx";
import { toAccuracyCircle, type Coordinate } from "../../../Model/Location/geodesy.ts";
import { formatDegreesInput, readCentre, type GeofenceFormValues } from "../../../Model/Location/geofenceForm.ts";
import { toPin } from "../../../Model/Location/locationHistory.ts";
import { parseRadius } from "../../../Model/Location/parseLocation.ts";
import { spacing } from "../../../Model/theme.ts";
import { DevicePickerSheet } from "../Map/DevicePickerSheet.tsx";
import { DegreesField } from "./DegreesField.tsx";
import { RadiusField } from "./RadiusField.tsx";

const MAP_HEIGHT = 264;

export function AreaSection({ form }: { form: UseFormReturn<GeofenceFormValues> }): ReactNode {
  const { control } = form;
  const locationsQuery = useDeviceLocations();
  const locations = locationsQuery.data?.items ?? [];
  const [lat, lng, radiusText] = useWatch({ control, name: ["lat", "lng", "radiusM"] });
  const [isPickingDevice, setIsPickingDevice] = useState(false);
  const [tappedArea, setTappedArea] = useState<string | null>(null);
  const centre = readCentre({ lat, lng });
  const radiusM = parseRadius(radiusText).value;
  const zones = centre && radiusM ? [{ ...centre, radiusM, name: "" }] : [];

  // The map follows a typed centre or radius, but stays still under a finger that has just placed the centre.
  const area = [lat, lng, radiusText].join();
  const focus = centre
    ? { key: area === tappedArea || zones.length === 0 ? null : area, label: "Fit to geofence", circles: zones }
    : {
        key: lat === "" && lng === "" ? `fleet:${locations.length > 0}` : null,
        label: "Fit to devices",
        circles: locations.map(toAccuracyCircle),
      };

  function setCentre(coordinate: Coordinate): void {
    for (const axis of ["lat", "lng"] as const) {
      form.setValue(axis, formatDegreesInput(coordinate[axis]), { shouldDirty: true, shouldValidate: true });
    }
  }

  function placeCentre(coordinate: Coordinate): void {
    setTappedArea([formatDegreesInput(coordinate.lat), formatDegreesInput(coordinate.lng), radiusText].join());
    setCentre(coordinate);
  }

  function findPickerBlocker(): string | null {
    if (locations.length > 0 || locationsQuery.isPending) return null;
    return locationsQuery.isError ? describeError(locationsQuery.error) : "No device has reported a location yet";
  }

  return (
    <View>
      <SectionTitle title="Area" />
      <Card>
        <MapView
          style={styles.map}
          focus={focus}
          pins={locations.map(toPin)}
          zones={zones}
          point={centre}
          onPressCoordinate={placeCentre}
        />
        <View style={styles.fields}>
          <View style={styles.hint}>
            <Icon name="gesture-tap" size={18} color="primary" />
            <AppText variant="secondary" style={styles.hintText}>
              Tap the map to {centre ? "move" : "place"} the centre
            </AppText>
          </View>
          <RadiusField control={control} />
          <DegreesField control={control} axis="lat" label="Latitude" onPastePair={setCentre} />
          <DegreesField control={control} axis="lng" label="Longitude" onPastePair={setCentre} />
        </View>
        <Divider />
        <ListRow
          icon="cellphone-marker"
          title="Use a device’s last location"
          disabledReason={findPickerBlocker()}
          pending={locationsQuery.isPending}
          chevron
          onPress={() => setIsPickingDevice(true)}
        />
      </Card>
      <DevicePickerSheet
        visible={isPickingDevice}
        title="Centre on a device"
        locations={locations}
        onSelect={setCentre}
        onClose={() => setIsPickingDevice(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  hint: { flexDirection: "row", alignItems: "center", gap: 6 },
  hintText: { flex: 1 },
  fields: { gap: spacing.md, padding: 14 },
});
