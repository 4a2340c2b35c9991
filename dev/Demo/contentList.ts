import { apps } from "./apps.ts";
import type { DemoContent } from "./demoContent.ts";
import { kioskDevice } from "./kioskDevice.ts";
import { locations } from "./locations.ts";
import { offlineDevice } from "./offlineDevice.ts";
import { remoteControl } from "./remoteSessions.ts";

/** In the order of execution. Content that needs every device online comes before `offlineDevice`. */
export const DEMO_CONTENT: DemoContent[] = [apps, remoteControl, locations, kioskDevice, offlineDevice];
