import { useEffect, useState } from "react";
import { logFailure } from "../../../Agent/errors.ts";
import type { AgentServices } from "../../../Services/AgentServices.ts";
import { useServices } from "../../../Services/ServicesContext.ts";

export type KioskApp = { packageName: string; label: string; iconUri: string | null };

export type KioskApps = { apps: KioskApp[]; missingPackageNames: string[] };

async function readKioskApps({ kiosk, packages }: AgentServices, packageNames: string[]): Promise<KioskApps> {
  const launchablePackages = (await packages.listInstalled()).filter(({ isLaunchable }) => isLaunchable);
  const labels = new Map(launchablePackages.map(({ packageName, label }) => [packageName, label]));
  const apps = await Promise.all(
    packageNames
      .filter((packageName) => labels.has(packageName))
      .map(async (packageName) => ({
        packageName,
        label: labels.get(packageName) ?? packageName,
        // An app without a readable icon can still be opened.
        iconUri: await kiosk.readAppIcon(packageName).catch(() => null),
      })),
  );
  return { apps, missingPackageNames: packageNames.filter((packageName) => !labels.has(packageName)) };
}

/** Returns null until the allowed apps are read, and reads them again whenever a package changes. */
export function useKioskApps(packageNames: string[]): KioskApps | null {
  const services = useServices();
  const [kioskApps, setKioskApps] = useState<KioskApps | null>(null);
  useEffect(() => {
    let isCurrent = true;
    const loadApps = () =>
      void readKioskApps(services, packageNames)
        .catch((error: unknown) => {
          logFailure(error);
          // Without the list of packages the apps may still open, so they appear under their package names.
          const apps = packageNames.map((packageName) => ({ packageName, label: packageName, iconUri: null }));
          return { apps, missingPackageNames: [] };
        })
        .then((result) => isCurrent && setKioskApps(result));
    loadApps();
    const unsubscribe = services.packages.onChange(loadApps);
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [services, packageNames]);
  return kioskApps;
}
