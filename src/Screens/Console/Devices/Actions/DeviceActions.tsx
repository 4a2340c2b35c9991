import type { ReactNode } from "react";
import type { KnownDevice } from "../../../../Api/devices.ts";
import { AppsTile } from "../../Apps/Device/AppsTile.tsx";
import { FilesTile } from "../../Files/FilesTile.tsx";
import { RemoteSessionTile } from "../../Sessions/RemoteSessionTile.tsx";
import { ActionGrid } from "./ActionGrid.tsx";
import { InstantActionTile } from "./InstantActionTile.tsx";
import { RebootTile } from "./RebootTile.tsx";

/** Each tile is self-contained: it renders an `ActionTile` and owns its request, sheets and disabled reason. */
export function DeviceActions({ device }: { device: KnownDevice }): ReactNode {
  return (
    <ActionGrid>
      <InstantActionTile device={device} type="lock" />
      <InstantActionTile device={device} type="ring" />
      <InstantActionTile device={device} type="locate" />
      <RebootTile device={device} />
      <FilesTile device={device} />
      <AppsTile device={device} />
      <RemoteSessionTile device={device} />
    </ActionGrid>
  );
}
