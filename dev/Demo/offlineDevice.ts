import { subHours } from "date-fns/subHours";
import type { DemoContent } from "./demoContent.ts";

/** One device stays unreachable, so that a command can be seen waiting and can be cancelled. */
export const offlineDevice: DemoContent = {
  name: "offlineDevice",
  async add({ devices, server }) {
    const { id, runner, store } = devices["Van 7"];
    store.setState({ isOnline: false });
    await runner.getAgent().waitUntilIdle();
    await server.adminDatabase
      .updateTable("devices")
      .set({ lastSeenAt: subHours(server.clock.now(), 5) })
      .where("id", "=", id)
      .execute();
  },
};
