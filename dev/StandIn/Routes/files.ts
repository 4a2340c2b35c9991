import { randomUUID } from "node:crypto";
import type { Command, CommandOfType } from "../../../src/Api/types.ts";
import { isCommandOpen } from "../../../src/Model/Commands/commandState.ts";
import { defineRoute } from "../route.ts";

const CHANGE_TYPES: Command["type"][] = ["mkdir", "rename", "delete", "upload", "download"];

export const fileRoutes = [
  defineRoute("get", "/devices/{id}/directory", ({ standIn, params, query }) => {
    const requests = standIn.state.commands.filter(
      (command): command is CommandOfType<"listDir"> =>
        command.deviceId === params.id && command.type === "listDir" && command.payload.path === query.path,
    );
    const latestSuccess = requests.find(({ state }) => state === "succeeded");
    const latestFinished = requests.find((request) => !isCommandOpen(request));
    return {
      listing: latestSuccess?.result ?? null,
      listedAt: latestSuccess?.finishedAt ?? null,
      failure: latestFinished && latestFinished !== latestSuccess ? latestFinished : null,
      isRefreshing: requests.some(isCommandOpen),
    };
  }),
  defineRoute("get", "/devices/{id}/file-commands", ({ standIn, params }) => ({
    items: standIn.state.commands
      .filter((command) => command.deviceId === params.id && CHANGE_TYPES.includes(command.type))
      .filter(isCommandOpen)
      .reverse(),
  })),
  defineRoute("post", "/files", ({ standIn, query }) => ({
    id: randomUUID(),
    sizeBytes: Number(query.sizeBytes),
    sha256: String(query.sha256),
    expiresAt: standIn.getTimestamp(),
  })),
];
