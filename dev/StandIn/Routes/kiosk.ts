import { FACTORY_PACKAGE_STATE } from "../../Simulator/Apps/packageState.ts";
import { createPage, defineRoute } from "../route.ts";

export const kioskRoutes = [
  defineRoute("post", "/agent/kiosk-events", () => undefined),
  defineRoute("get", "/devices/{id}/kiosk", ({ standIn }) => standIn.state.kioskStatus),
  defineRoute("get", "/known-apps", ({ query }) => {
    const search = query.search?.toLowerCase() ?? "";
    const apps = FACTORY_PACKAGE_STATE.packages.filter(
      ({ label, packageName, isLaunchable }) =>
        isLaunchable && `${label} ${packageName}`.toLowerCase().includes(search),
    );
    return createPage(apps, query);
  }),
];
