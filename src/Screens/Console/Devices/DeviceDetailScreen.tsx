import type { ReactNode } from "react";
import { useCommandHistory } from "../../../Api/commands.ts";
import { useDevice, useListedDevice, type KnownDevice } from "../../../Api/devices.ts";
import { hasProblemCode } from "../../../Api/errors.ts";
import { EmptyState } from "../../../Components/EmptyState.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import { isManaged } from "../../../Model/Devices/deviceStatus.ts";
import type { ConsoleScreenProps } from "../../../Navigation/types.ts";
import { QueryErrorState, StaleDataNotice } from "../QueryStates.tsx";
import { GeofenceNotices } from "../Geofences/GeofenceNotices.tsx";
import { DeviceLocationCard } from "../Map/DeviceLocationCard.tsx";
import { DeviceActions } from "./Actions/DeviceActions.tsx";
import { DeviceMenu } from "./Actions/DeviceMenu.tsx";
import { RecentCommands } from "./Commands/RecentCommands.tsx";
import { AssignmentCard } from "./Detail/AssignmentCard.tsx";
import { CapabilitiesSection } from "./Detail/CapabilitiesSection.tsx";
import { DeviceAlertNotice } from "./Detail/DeviceAlertNotice.tsx";
import { DeviceHeader } from "./Detail/DeviceHeader.tsx";
import { InformationSection } from "./Detail/InformationSection.tsx";
import { KioskExitNotice } from "./Detail/KioskExitNotice.tsx";
import { ViolationNotices } from "./Detail/ViolationNotices.tsx";

export function DeviceDetailScreen({ navigation, route }: ConsoleScreenProps<"DeviceDetail">): ReactNode {
  const { deviceId } = route.params;
  const query = useDevice(deviceId);
  const listEntry = useListedDevice(deviceId);
  const history = useCommandHistory(deviceId);
  const detail = query.data;
  const device: KnownDevice | undefined = detail ?? listEntry?.device;
  const isRemoved = hasProblemCode(query.error, "not_found");
  const refreshAll = () => Promise.all([query.refetch(), history.refetch()]);

  if (device === undefined || isRemoved) {
    return (
      <Screen scroll header={<ScreenHeader title="Device" onBack={navigation.goBack} />}>
        {isRemoved && (
          <EmptyState
            icon="cellphone-off"
            tone="neutral"
            title="Device not found"
            message="Its record has been removed."
            action={{ label: "Go back", onPress: navigation.goBack }}
          />
        )}
        {!isRemoved &&
          (query.isError ? (
            <QueryErrorState query={query} onRetry={refreshAll} />
          ) : (
            <SkeletonRows rowCount={6} label="Loading device" />
          ))}
      </Screen>
    );
  }
  return (
    <Screen
      scroll
      onRefresh={refreshAll}
      header={
        <DeviceHeader device={device} onBack={navigation.goBack} actions={detail && <DeviceMenu device={detail} />} />
      }
    >
      <StaleDataNotice
        query={query}
        updatedAt={detail ? query.dataUpdatedAt : listEntry?.updatedAt}
        onRetry={refreshAll}
      />
      <DeviceAlertNotice device={device} />
      {detail && <KioskExitNotice device={detail} />}
      {detail && <ViolationNotices device={detail} />}
      {isManaged(device) && <GeofenceNotices deviceId={deviceId} />}
      {isManaged(device) && <DeviceActions device={device} />}
      <DeviceLocationCard deviceId={deviceId} />
      {detail && isManaged(detail) && <AssignmentCard device={detail} />}
      {query.isPending && <SkeletonRows rowCount={2} label="Loading device" />}
      <RecentCommands device={device} onOpenHistory={() => navigation.navigate("CommandHistory", { deviceId })} />
      <InformationSection device={device} />
      {detail && detail.lastSeenAt !== null && isManaged(detail) && <CapabilitiesSection device={detail} />}
    </Screen>
  );
}
