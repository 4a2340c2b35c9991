import { registerRootComponent } from "expo";
import { defineTask } from "expo-task-manager";
import { createElement, useEffect, type ReactNode } from "react";
import { AppRegistry } from "react-native";
import { SYNC_TASK_NAME } from "./modules/device-agent/src/PushChannelModule.ts";
import { createAgent } from "./src/Agent/agent.ts";
import { logFailure } from "./src/Agent/errors.ts";
import { App } from "./src/App.tsx";
import { deleteExpiredTemporaryFiles } from "./src/Services/Android/androidFileTransfer.ts";
import { LOCATION_TASK_NAME, type LocationTaskData } from "./src/Services/Android/androidLocationProvider.ts";
import { resetNavigationBarStyle } from "./src/Services/Android/androidNavigationBar.ts";
import { createAndroidServices } from "./src/Services/Android/createAndroidServices.ts";

// The screens and the headless task run in one JavaScript runtime, so they share this agent and its journal.
const services = createAndroidServices();
const agent = createAgent(services);

deleteExpiredTemporaryFiles().catch(logFailure);

/** Android keeps the device awake until this resolves. After a boot it is the only code that starts the agent. */
async function runSyncTask(): Promise<void> {
  await agent.start().catch(logFailure);
  await services.pushChannel.deliverMessage();
}

/** Android may start the process for a fix, and runs its job until this resolves. */
defineTask<LocationTaskData>(LOCATION_TASK_NAME, async ({ data, error }) => {
  if (error) return logFailure(error);
  await agent.start();
  services.locationProvider.deliverLocations(data);
  await agent.waitUntilIdle();
});

/** Mounts once for each activity, and the runtime outlives activities. */
function ActivityRoot(): ReactNode {
  useEffect(() => resetNavigationBarStyle(), []);
  return createElement(App, { services, agent });
}

AppRegistry.registerHeadlessTask(SYNC_TASK_NAME, () => runSyncTask);
registerRootComponent(ActivityRoot);
