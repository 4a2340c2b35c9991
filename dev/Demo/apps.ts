import type { Schemas } from "../../src/Api/types.ts";
import { createPackage } from "../Simulator/Apps/packageState.ts";
import { putPackage } from "../Simulator/Apps/simulatedPackages.ts";
import { addInstallerApp, addStoreApp, publishVersion, sendInstall, STOCK_COUNT } from "../Stack/catalog.ts";
import type { DemoContent, DemoFleet } from "./demoContent.ts";
import { DEMO_DEVICES, type DemoDeviceName, type DemoGroupName } from "./fleet.ts";

const STOCK_COUNT_APK = { ...STOCK_COUNT, versionCode: 41, versionName: "4.1", paddingBytes: 2_400_000 };
const ROUTE_PLANNER_APK = {
  packageName: "com.fieldops.routes",
  label: "Route Planner",
  versionCode: 27,
  versionName: "2.7",
  paddingBytes: 3_100_000,
};
const VISITOR_LOG_APK = {
  packageName: "com.fieldops.visitors",
  label: "Visitor Log",
  versionCode: 12,
  versionName: "1.2",
  paddingBytes: 860_000,
};

function listGroupDevices(group: DemoGroupName): DemoDeviceName[] {
  return (Object.keys(DEMO_DEVICES) as DemoDeviceName[]).filter((name) => DEMO_DEVICES[name].group === group);
}

async function installOnDevices(
  { admin, devices }: DemoFleet,
  app: Schemas["CatalogApp"],
  names: DemoDeviceName[],
): Promise<void> {
  for (const name of names) {
    const agent = devices[name].runner.getAgent();
    await sendInstall(admin, devices[name].id, app);
    await agent.synchronize();
    await agent.waitUntilIdle();
  }
}

/** A catalog, and devices that are up to date, have an update waiting, or have an app of their user's own. */
export const apps: DemoContent = {
  name: "apps",
  async add(fleet) {
    const { admin, devices } = fleet;
    const stockCount = await addInstallerApp(admin, STOCK_COUNT_APK, [
      { key: "server_url", value: "https://stock.fieldops.example" },
      { key: "scan_sound", value: "true" },
    ]);
    const routePlanner = await addInstallerApp(admin, ROUTE_PLANNER_APK, [{ key: "depot", value: "North" }]);
    await addStoreApp(admin, "org.mozilla.firefox", "Firefox");

    await installOnDevices(fleet, stockCount, listGroupDevices("Warehouse"));
    await installOnDevices(fleet, routePlanner, listGroupDevices("Delivery"));
    await installOnDevices(fleet, await addInstallerApp(admin, VISITOR_LOG_APK), ["Lobby tablet"]);
    await publishVersion(admin, stockCount, { ...STOCK_COUNT_APK, versionCode: 42, versionName: "4.2" });
    await installOnDevices(fleet, stockCount, ["Dock 1 scanner"]);
    putPackage(devices["Yard lead"].store, createPackage("org.example.weather", "Weather", { versionName: "6.3" }));
  },
};
