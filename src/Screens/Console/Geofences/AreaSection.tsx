import { useState, type ReactNode } from "react";
import { useController, useWatch, type Control, type UseFormReturn } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { describeError } from "../../../Api/describeError.ts";
import { useDeviceLocations } from "../../../Api/locations.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Card, Divider } from "../../../Components/Card.tsx";
import { Icon } from "../../../Components/Icon.tsx";
import { IconButton } from "../../../Components/IconButton.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { MapView } from "../../../Components/Map/MapView.tsx";
import { SectionTitle } from "../../../Components/Section.tsx";
import { TextField } from "../../../Components/TextField.tsx";
import { toAccuracyCircle, type Coordinate } from "../../../Model/geodesy.ts";
import {
  findRadiusStep,
  formatDegreesInput,
  readCentre,
  type GeofenceFormValues,
} from "../../../Model/geofenceForm.ts";
import { toPin } from "../../../Model/locationHistory.ts";
import { parseCoordinatePair, parseDegrees, parseRadius, type Axis } from "../../../Model/parseLocation.ts";
import { spacing } from "../../../Model/theme.ts";
import { DevicePickerSheet } from "../Map/DevicePickerSheet.tsx";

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
    return locationsQuery.isError ? describeError(locationsQuery.error) : "No device has reported a position yet";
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
            <AppText variant="secondary">Tap the map to {centre ? "move" : "place"} the centre</AppText>
          </View>
          <RadiusField control={control} />
          <DegreesField control={control} axis="lat" label="Latitude" onPastePair={setCentre} />
          <DegreesField control={control} axis="lng" label="Longitude" onPastePair={setCentre} />
        </View>
        <Divider />
        <ListRow
          icon="cellphone-marker"
          title="Use a device’s last position"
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

type DegreesFieldProps = {
  control: Control<GeofenceFormValues>;
  axis: Axis;
  label: string;
  onPastePair: (coordinate: Coordinate) => void;
};

function DegreesField({ control, axis, label, onPastePair }: DegreesFieldProps): ReactNode {
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: axis, rules: { validate: (text) => parseDegrees(text, axis).error } });

  function changeText(text: string): void {
    // A pair that is typed key by key would be split before its last digits.
    const pair = Math.abs(text.length - value.length) > 1 ? parseCoordinatePair(text) : null;
    if (pair) onPastePair(pair);
    else onChange(text);
  }

  return (
    <TextField
      ref={registerInput}
      label={label}
      keyboardType="numeric"
      maxLength={60}
      value={value}
      onChangeText={changeText}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

function RadiusField({ control }: { control: Control<GeofenceFormValues> }): ReactNode {
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: "radiusM", rules: { validate: (text) => parseRadius(text).error } });
  const radiusM = parseRadius(value).value ?? 0;
  const smaller = findRadiusStep(radiusM, "down");
  const larger = findRadiusStep(radiusM, "up");
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          ref={registerInput}
          label="Radius in metres"
          keyboardType="number-pad"
          maxLength={12}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={fieldState.error?.message}
        />
      </View>
      <View style={styles.steps}>
        <IconButton
          icon="minus-circle-outline"
          color="primary"
          label="Decrease radius"
          disabled={!smaller}
          onPress={() => onChange(String(smaller))}
        />
        <IconButton
          icon="plus-circle-outline"
          color="primary"
          label="Increase radius"
          disabled={!larger}
          onPress={() => onChange(String(larger))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  hint: { flexDirection: "row", alignItems: "center", gap: 6 },
  fields: { gap: spacing.md, padding: 14 },
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  field: { flex: 1 },
  steps: { flexDirection: "row", paddingTop: spacing.xs },
});
