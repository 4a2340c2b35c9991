import { registerRootComponent } from "expo";
import { createElement } from "react";
import { AppRegistry } from "react-native";
import { SYNC_TASK_NAME } from "./modules/device-agent/src/PushChannelModule.ts";
import { createAgent } from "./src/Agent/agent.ts";
import { logFailure } from "./src/Agent/errors.ts";
import { App } from "./src/App.tsx";
import { createAndroidServices } from "./src/Services/Android/createAndroidServices.ts";

// The screens and the headless task run in one JavaScript runtime, so they share this agent and its journal.
const services = createAndroidServices();
const agent = createAgent(services);

/** Android keeps the device awake until this resolves. After a boot it is the only code that starts the agent. */
async function runSyncTask(): Promise<void> {
  await agent.start().catch(logFailure);
  await services.pushChannel.deliverMessage();
}

AppRegistry.registerHeadlessTask(SYNC_TASK_NAME, () => runSyncTask);
registerRootComponent(() => createElement(App, { services, agent }));
