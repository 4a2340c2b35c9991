import { useEffect, useState } from "react";
import type { Scanner } from "../../../Services/Scanner.ts";
import { useServices } from "../../../Services/ServicesContext.ts";

type Access = Awaited<ReturnType<Scanner["requestAccess"]>>;

type CameraAccess = {
  /** Null until the first prompt is answered. */
  access: Access | null;
  requestAccess(): void;
  /** Checks again when the user returns. */
  openSettings(): void;
};

/** Asks for the camera on mount. */
export function useCameraAccess(): CameraAccess {
  const { scanner, permissions } = useServices();
  const [access, setAccess] = useState<Access | null>(null);
  useEffect(() => {
    void scanner.requestAccess().then(setAccess);
  }, [scanner]);

  const requestAccess = () => void scanner.requestAccess().then(setAccess);
  return { access, requestAccess, openSettings: () => void permissions.openSettings("appInfo").then(requestAccess) };
}
