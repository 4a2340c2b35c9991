import type { Page } from "@playwright/test";

export const SERVER_ERROR_TEXT = "The server had a problem. Try again.";

const SERVER_ERROR = { status: 500, code: "internal_error", title: "Internal error" };

/** Leaves the requests to `url` pending. The returned function answers them, and all later ones, with status 500. */
export async function holdThenFailRequests(page: Page, url: string | RegExp, method = "GET"): Promise<() => void> {
  const failure = Promise.withResolvers<undefined>();
  await page.route(url, async (route) => {
    if (route.request().method() !== method) return route.fallback();
    await failure.promise;
    await route.fulfill({ status: 500, contentType: "application/problem+json", json: SERVER_ERROR });
  });
  return () => failure.resolve(undefined);
}

/** Restarts the console without its saved queries, so that it has to request every one again. */
export async function reloadWithoutCache(page: Page): Promise<void> {
  await page.evaluate(() => sessionStorage.removeItem("simulator.storage.console.queries"));
  await page.reload();
}
