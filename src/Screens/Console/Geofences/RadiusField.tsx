import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../Components/IconButton.tsx";
import { TextField } from "../../../Components/TextField.tsx";
import { useStyles } from "../../../Components/useTheme.ts";
import { findRadiusStep, type GeofenceFormValues } from "../../../Model/Location/geofenceForm.ts";
import { parseRadius } from "../../../Model/Location/parseLocation.ts";
import { radii, spacing, type Theme } from "../../../Model/theme.ts";

export function RadiusField({ control }: { control: Control<GeofenceFormValues> }): ReactNode {
  const styles = useStyles(createStyles);
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: "radiusM", rules: { validate: (text) => parseRadius(text).error } });
  const radiusM = parseRadius(value).value ?? 0;
  const smallerM = findRadiusStep(radiusM, "down");
  const largerM = findRadiusStep(radiusM, "up");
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
          icon="minus"
          color="primary"
          label="Decrease radius"
          disabled={!smallerM}
          onPress={() => onChange(String(smallerM))}
        />
        <IconButton
          icon="plus"
          color="primary"
          label="Increase radius"
          disabled={!largerM}
          onPress={() => onChange(String(largerM))}
        />
      </View>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
    field: { flex: 1 },
    // The margin centres the buttons on the field's outline, below its floating label.
    steps: {
      flexDirection: "row",
      marginTop: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: theme.primaryContainer,
    },
  });
