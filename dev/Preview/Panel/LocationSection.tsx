import type { ReactNode } from "react";
import { useStore } from "zustand";
import { ListRow } from "../../../src/Components/ListRow.tsx";
import { Section } from "../../../src/Components/Section.tsx";
import { Stepper } from "../../../src/Components/Stepper.tsx";
import { SwitchRow } from "../../../src/Components/SwitchRow.tsx";
import { formatCoordinate, formatDistance } from "../../../src/Model/Location/formatLocation.ts";
import { formatDuration } from "../../../src/Model/Text/formatTime.ts";
import { measureDistanceM, offsetCoordinate } from "../../../src/Model/Location/geodesy.ts";
import { DEFAULT_POSITION } from "../../Simulator/deviceState.ts";
import type { SectionProps } from "./SectionProps.ts";

const EAST = 90;
const DISTANCE_STEP_M = 500;
const POOR_ACCURACY_M = 900;

export function LocationSection({ device: { store } }: SectionProps): ReactNode {
  const { isLocationEnabled, position, locationIntervalMs } = useStore(store);
  const schedule =
    locationIntervalMs > 0
      ? `The agent gets a fix every ${formatDuration(locationIntervalMs)}.`
      : "The agent has asked for no fixes.";
  return (
    <Section title="Position" footnote={schedule}>
      <SwitchRow
        icon="crosshairs-gps"
        title="Use location"
        value={isLocationEnabled}
        onChange={(isEnabled) => store.setState({ isLocationEnabled: isEnabled })}
      />
      <SwitchRow
        icon="satellite-variant"
        title="Signal"
        value={position !== null}
        onChange={(hasSignal) => store.setState({ position: hasSignal ? DEFAULT_POSITION : null })}
      />
      {position && (
        <SwitchRow
          icon="blur"
          title="Poor accuracy"
          value={position.accuracyM === POOR_ACCURACY_M}
          onChange={(isPoor) =>
            store.setState({
              position: { ...position, accuracyM: isPoor ? POOR_ACCURACY_M : DEFAULT_POSITION.accuracyM },
            })
          }
        />
      )}
      {position && (
        <ListRow
          icon="map-marker-distance"
          title="East of the depot"
          description={formatCoordinate(position)}
          action={
            <Stepper
              label="distance from the depot"
              value={Math.round(measureDistanceM(DEFAULT_POSITION, position))}
              min={0}
              max={100 * DISTANCE_STEP_M}
              step={DISTANCE_STEP_M}
              formatValue={formatDistance}
              onChange={(distanceM) =>
                store.setState({ position: { ...position, ...offsetCoordinate(DEFAULT_POSITION, distanceM, EAST) } })
              }
            />
          }
        />
      )}
    </Section>
  );
}
