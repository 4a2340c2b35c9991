import type { ReactNode } from "react";
import { Image } from "react-native";
import { InitialTile } from "../../../Components/InitialTile.tsx";
import type { KioskApp } from "./useKioskApps.ts";

export function AppIcon({ app, size }: { app: KioskApp; size: number }): ReactNode {
  if (app.iconUri === null) return <InitialTile label={app.label} size={size} />;
  return <Image source={{ uri: app.iconUri }} style={{ width: size, height: size }} aria-hidden />;
}
