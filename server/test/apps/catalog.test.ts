import { beforeEach, describe, expect, test } from "vitest";
import { addInstallerApp, addStoreApp, STOCK_COUNT, storeApk } from "../support/apps.ts";
import { createOwner, listAuditEntries } from "../support/factories.ts";
import { isOnDisk, storeFile } from "../support/files.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const requestAddition = (fields) => owner.post("/catalog-apps", { ...STOCK_COUNT, fileId: null, ...fields });
const requestUpdate = (app, update) => owner.patch(`/catalog-apps/${app.id}`, update);
const listLabels = async (path, query = {}) =>
  (await owner.get(path).query(query)).body.items.map(({ label }) => label);

async function purgeUnusedFiles() {
  server.advanceClock({ hours: 3 });
  await server.runJobs();
}

describe("adding", () => {
  test("takes the version name and the size from the installer", async () => {
    const app = await addInstallerApp(owner);

    expect(app).toMatchObject({ ...STOCK_COUNT, versionName: "4.0", sizeBytes: app.file.sizeBytes });
  });

  test("accepts another label and version code than the APK's", async () => {
    const { body } = await requestAddition({ fileId: (await storeApk(owner)).id, label: "Stock", versionCode: 9 });

    expect(body).toMatchObject({ label: "Stock", versionCode: 9 });
  });

  test("keeps the installer after unused files are purged", async () => {
    const { file } = await addInstallerApp(owner);

    await purgeUnusedFiles();

    expect(await isOnDisk(server, file)).toBe(true);
  });

  test("refuses a package name that differs from the APK's", async () => {
    const { body } = await requestAddition({ fileId: (await storeApk(owner)).id, packageName: "com.fieldops.other" });

    expect(body.code).toBe("package_mismatch");
  });

  test("refuses a file that is not an APK", async () => {
    expect((await requestAddition({ fileId: (await storeFile(owner)).id })).body.code).toBe("apk_invalid");
  });

  test("refuses a package that the catalog has", async () => {
    await addStoreApp(owner);

    expect((await requestAddition({ label: "Again" })).body.code).toBe("package_in_catalog");
  });

  test("keeps the order and the text of a managed config", async () => {
    const managedConfig = [
      { key: "server_url", value: " https://склад.example/?a=1&b='2' " },
      { key: "__proto__", value: "" },
    ];

    expect((await addStoreApp(owner, { managedConfig })).managedConfig).toEqual(managedConfig);
  });

  test("refuses a managed config that repeats a key", async () => {
    const entry = { key: "depot", value: "North" };

    expect((await requestAddition({ managedConfig: [entry, entry] })).body.errors[0].field).toBe("managedConfig");
  });
});

describe("changing", () => {
  test("keeps the fields that an edit does not name", async () => {
    const managedConfig = [{ key: "depot", value: "North" }];
    const app = await addStoreApp(owner, { managedConfig });

    const { body } = await requestUpdate(app, { label: "Stock" });

    expect(body).toMatchObject({ label: "Stock", versionCode: 4, managedConfig });
  });

  test("publishes the version of a newer installer", async () => {
    const app = await addInstallerApp(owner);

    const { body } = await requestUpdate(app, { fileId: (await storeApk(owner, { versionCode: 5 })).id });

    expect(body).toMatchObject({ versionCode: 5, versionName: "5.0" });
  });

  test("deletes the installer that a newer one replaced", async () => {
    const app = await addInstallerApp(owner);
    const newerFile = await storeApk(owner, { versionCode: 5 });
    await requestUpdate(app, { fileId: newerFile.id }).expect(200);

    await purgeUnusedFiles();

    expect([await isOnDisk(server, app.file), await isOnDisk(server, newerFile)]).toEqual([false, true]);
  });

  test.each([
    ["version_not_newer", { versionCode: 4 }],
    ["package_mismatch", { versionCode: 5, packageName: "com.fieldops.other" }],
  ])("refuses an installer with %s", async (code, fields) => {
    const app = await addStoreApp(owner);

    expect((await requestUpdate(app, { fileId: (await storeApk(owner, fields)).id })).body.code).toBe(code);
  });

  test("deletes the installer of a removed app", async () => {
    const app = await addInstallerApp(owner);

    await owner.delete(`/catalog-apps/${app.id}`).expect(204);
    await server.runJobs();

    expect(await isOnDisk(server, app.file)).toBe(false);
  });

  test("audits every change", async () => {
    const app = await addStoreApp(owner);
    await requestUpdate(app, { label: "Stock" });
    await requestUpdate(app, { versionCode: 5 });
    await owner.delete(`/catalog-apps/${app.id}`);

    const entries = (await listAuditEntries(owner)).filter(({ category }) => category === "apps");

    expect(entries.map(({ action, detail }) => [action, detail])).toEqual([
      ["app.added", "Stock Count"],
      ["app.updated", "Stock"],
      ["app.published", "Stock version 5"],
      ["app.removed", "Stock"],
    ]);
  });
});

describe.each(["/catalog-apps", "/known-apps"])("listing %s", (path) => {
  beforeEach(async () => {
    await addStoreApp(owner);
    await addStoreApp(owner, { packageName: "org.example.menu", label: "Café menu" });
  });

  test.each([
    ["CAFE", ["Café menu"]],
    ["count fieldops", ["Stock Count"]],
    ["%", []],
  ])("searches for %s", async (search, expectedLabels) => {
    expect(await listLabels(path, { search })).toEqual(expectedLabels);
  });

  test("continues after a cursor", async () => {
    const { body: firstPage } = await owner.get(path).query({ limit: 1 });

    expect(await listLabels(path, { cursor: firstPage.nextCursor })).toEqual(["Stock Count"]);
  });
});
