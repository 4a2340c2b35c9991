import { defineConfig } from "@playwright/test";
import { getLaunchOptions, PHONE_VIEWPORT } from "./e2e/support/browser.ts";

export default defineConfig({
  globalSetup: "./e2e/support/exportPreview.ts",
  // Node loads the server itself: Playwright would compile its ES modules to CommonJS, which has no `import.meta`.
  build: { external: ["**/server/src/**", "**/server/scripts/**"] },
  outputDir: ".local/playwright",
  reporter: [["list"], ["./e2e/support/ContactSheetReporter.ts"]],
  fullyParallel: true,
  // Each worker runs a browser and a server.
  workers: "50%",
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: "en-US",
    timezoneId: "UTC",
    permissions: ["clipboard-read", "clipboard-write"],
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "flows", testDir: "e2e", testMatch: "*.spec.ts", testIgnore: "**/e2e/screenshots/**" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      testMatch: "*.ts",
      timeout: 240_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
