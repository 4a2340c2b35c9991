import { expect, jest, test } from "@jest/globals";
import { screen, userEvent } from "@testing-library/react-native";
import { createProblem } from "../../../../../dev/StandIn/route.ts";
import { createAppRouteState, createCatalogApp } from "../../../../../dev/StandIn/Routes/apps.ts";
import { renderApp } from "../../../../../dev/Testing/renderApp.tsx";
import { pressButton, replaceText } from "../../../../../dev/Testing/userActions.ts";

const packageName = "com.fieldops.stock";

const findPostedBody = ({ standIn }) => standIn.requests.findLast(({ method }) => method === "post")?.body;

async function openCatalog(apps = {}) {
  const app = await renderApp({ state: { apps: createAppRouteState(apps) } });
  await userEvent.press(await screen.findByRole("tab", { name: "Apps" }));
  return app;
}

function offerFile(app, sizeBytes = 3) {
  const file = app.simulator.localFiles.addDocument("stock.apk", sizeBytes, async () => new Uint8Array(3));
  app.services.filePicker.pickFiles.mockResolvedValueOnce([file]);
}

async function chooseSource(name) {
  await pressButton("Add app");
  await userEvent.press(await screen.findByRole("menuitem", { name }));
}

test("fills the fields from the installer and saves them as edited", async () => {
  const app = await openCatalog();
  offerFile(app);
  await chooseSource(/^Installer file/);

  await replaceText("Name", "Stock");
  await pressButton("Add to catalog");

  expect(await screen.findByRole("button", { name: /^Stock · / })).toBeOnTheScreen();
  expect(findPostedBody(app)).toMatchObject({ label: "Stock", packageName, versionCode: 4 });
});

test("refuses a 150 MB file before sending it", async () => {
  const app = await openCatalog();
  const upload = jest.spyOn(app.services.fileTransfer, "upload");
  offerFile(app, 150_000_000);

  await chooseSource(/^Installer file/);

  expect(await screen.findByText("This file is 150 MB. The limit is 100 MB.")).toBeOnTheScreen();
  expect(upload).not.toHaveBeenCalled();
});

test("adds a store reference from a pasted link", async () => {
  const app = await openCatalog();
  await chooseSource(/^Google Play app/);

  await replaceText("Name", "Firefox");
  await replaceText("Link or package name", "https://play.google.com/store/apps/details?id=org.mozilla.firefox&hl=en");
  await pressButton("Add to catalog");

  await screen.findByRole("button", { name: /^Firefox · / });
  expect(findPostedBody(app)).toMatchObject({ packageName: "org.mozilla.firefox", fileId: null });
});

test("keeps the input when saving fails", async () => {
  const app = await openCatalog({ catalog: [createCatalogApp()] });
  app.standIn.failRoute("patch", "/catalog-apps/{id}", createProblem(500, "internal_error"));
  await pressButton(/^Stock Count · /);

  await replaceText("Name", "Stock");
  await pressButton("Save");

  expect(await screen.findByText("The server had a problem. Try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Stock");
});

test("shows why the server refused the default configuration", async () => {
  const app = await openCatalog({ catalog: [createCatalogApp()] });
  const errors = [{ field: "managedConfig", message: "must not repeat a key" }];
  app.standIn.failRoute("patch", "/catalog-apps/{id}", createProblem(400, "invalid_request", { errors }));
  await pressButton(/^Stock Count · /);

  await replaceText("Name", "Stock");
  await pressButton("Save");

  expect(await screen.findByText("Must not repeat a key.")).toBeOnTheScreen();
});

test("refuses another app's installer as a newer version", async () => {
  const app = await openCatalog({ catalog: [createCatalogApp({ packageName: "com.fieldops.other" })] });
  offerFile(app);
  await pressButton(/^Stock Count · /);

  await pressButton("Publish a newer version");

  expect(await screen.findByText(/^This file is another app/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Publish version" })).toBeDisabled();
});

test("removes an app after a confirmation", async () => {
  await openCatalog({ catalog: [createCatalogApp()] });
  await pressButton(/^Stock Count · /);

  await pressButton("Remove from catalog");
  await pressButton("Remove app");

  expect(await screen.findByText("No apps yet")).toBeOnTheScreen();
});

test("an unchanged app says why it cannot be saved", async () => {
  await openCatalog({ catalog: [createCatalogApp()] });

  await pressButton(/^Stock Count · /);

  expect(await screen.findByRole("button", { name: "No changes" })).toBeDisabled();
});
