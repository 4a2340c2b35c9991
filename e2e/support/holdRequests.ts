import type { Page } from "@playwright/test";

export const SERVER_ERROR_TEXT = "The server had a problem. Try again.";

const SERVER_ERROR = { status: 500, code: "internal_error", title: "Internal error" };

/** Delays the requests whose path matches `pathPattern`. After the returned function is called, each gets a 500 response. */
export async function holdRequests(page: Page, pathPattern: RegExp): Promise<() => void> {
  const { promise, resolve } = Promise.withResolvers<undefined>();
  await page.route(
    (url) => pathPattern.test(url.pathname),
    async (route) => {
      await promise;
      await route.fulfill({ status: 500, contentType: "application/problem+json", json: SERVER_ERROR });
    },
  );
  return () => resolve(undefined);
}

/** Restarts the console without its saved queries, so that it has to request every one again. */
export async function reloadWithoutCache(page: Page): Promise<void> {
  await page.evaluate(() => sessionStorage.removeItem("simulator.storage.console.queries"));
  await page.reload();
}
