import { hashKey } from "@tanstack/react-query";
import { useState } from "react";
import type { DeviceSelection } from "../../../../Api/bulkActions.ts";
import type { DeviceFilter } from "../../../../Api/devices.ts";
import { useBackHandler } from "../../../../Components/useBackHandler.ts";
import { toggleDevice } from "../../../../Model/Devices/deviceSelection.ts";
import { useServices } from "../../../../Services/ServicesContext.ts";

type SelectionControls = {
  /** Null outside selection mode. */
  selection: DeviceSelection | null;
  toggleSelected(deviceId: string): void;
  selectAllMatches(): void;
  clearSelection(): void;
};

/** Devices picked one by one stay selected under another `filter`; a selection of all matches ends with its filter. */
export function useDeviceSelection(filter: DeviceFilter): SelectionControls {
  const { haptics } = useServices();
  const [selection, setSelection] = useState<DeviceSelection | null>(null);
  if (selection?.type === "filter" && hashKey([selection.filter]) !== hashKey([filter])) setSelection(null);
  const clearSelection = () => setSelection(null);
  useBackHandler(selection !== null, clearSelection);
  return {
    selection,
    toggleSelected(deviceId) {
      haptics.signalSelection();
      setSelection((current) => toggleDevice(current, deviceId));
    },
    selectAllMatches: () => setSelection({ type: "filter", filter, excludedDeviceIds: [] }),
    clearSelection,
  };
}
