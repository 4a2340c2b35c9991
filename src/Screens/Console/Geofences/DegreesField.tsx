import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { TextField } from "../../../Components/TextField.tsx";
import type { Coordinate } from "../../../Model/Location/geodesy.ts";
import type { GeofenceFormValues } from "../../../Model/Location/geofenceForm.ts";
import { parseCoordinatePair, parseDegrees, type Axis } from "../../../Model/Location/parseLocation.ts";

type Props = {
  control: Control<GeofenceFormValues>;
  axis: Axis;
  label: string;
  onPastePair: (coordinate: Coordinate) => void;
};

export function DegreesField({ control, axis, label, onPastePair }: Props): ReactNode {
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
