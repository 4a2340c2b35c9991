import { EventSourceParserStream } from "eventsource-parser/stream";
import { onTestFinished } from "vitest";

/** Opens `route` as `actor` until the test ends. */
export async function openEventStream(actor, route, url = actor.server.url) {
  const controller = new AbortController();
  const headers = { Authorization: `Bearer ${actor.token}` };
  const response = await fetch(url + route, { headers, signal: controller.signal });
  if (!response.ok) throw new Error(`GET ${route} answered ${response.status}.`);
  onTestFinished(() => controller.abort());
  const reader = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .getReader();

  /** Returns the data of the next event named `name` that `matches`, or null when the stream ends first. */
  async function readEvent(name, matches = () => true) {
    for (;;) {
      const { value, done } = await reader.read();
      if (done) return null;
      if (value.event === name && matches(JSON.parse(value.data))) return JSON.parse(value.data);
    }
  }

  return { readEvent, isClosedByServer: async () => (await readEvent(Symbol("no event"))) === null };
}
