import { unzipSync, zipSync } from "fflate";
import { beforeAll, expect, test } from "vitest";
import { createApk, createResourceTable } from "../support/apk.ts";
import { STOCK_COUNT } from "../support/apps.ts";
import { createOwner } from "../support/factories.ts";
import { storeFile } from "../support/files.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
let owner;

beforeAll(async () => {
  owner = await createOwner(server);
});

async function inspectContent(content) {
  const file = await storeFile(owner, Buffer.from(content));
  return (await owner.get(`/files/${file.id}/apk`)).body;
}

const readManifest = () => Buffer.from(unzipSync(createApk(STOCK_COUNT))["AndroidManifest.xml"]);
const zipManifest = (manifest) => zipSync({ "AndroidManifest.xml": manifest });

test("reads the package name, the version and the label", async () => {
  expect(await inspectContent(createApk(STOCK_COUNT))).toEqual({ ...STOCK_COUNT, versionName: "4.0" });
});

test("resolves a label resource in the default language", async () => {
  const resourceTable = createResourceTable({ de: "Inventur", "": "Stock Count 在庫" });

  expect((await inspectContent(createApk({ ...STOCK_COUNT, resourceTable }))).label).toBe("Stock Count 在庫");
});

test("reads an APK with an unreadable resource table without its label", async () => {
  const details = await inspectContent(createApk({ ...STOCK_COUNT, resourceTable: Buffer.from("damaged") }));

  expect(details).toMatchObject({ packageName: STOCK_COUNT.packageName, label: null });
});

test("truncates a label to the length that the catalog accepts", async () => {
  expect((await inspectContent(createApk({ ...STOCK_COUNT, label: "a".repeat(100) }))).label).toHaveLength(60);
});

test("refuses a manifest on which the parser does not terminate", { timeout: 60_000 }, async () => {
  const manifest = readManifest();
  const stringPoolSize = manifest.readUInt32LE(12);
  // A chunk of an unknown type and of size 0 leaves the parser's cursor where it was.
  Buffer.from([0xff, 0xff, 8, 0, 0, 0, 0, 0]).copy(manifest, 8 + stringPoolSize);

  expect((await inspectContent(zipManifest(manifest))).code).toBe("apk_invalid");
});

test.each([
  ["an empty file", () => Buffer.alloc(0)],
  ["a PDF", () => Buffer.from("%PDF-1.7")],
  ["a truncated APK", () => createApk(STOCK_COUNT).subarray(0, 200)],
  ["an app bundle", () => zipSync({ "base/manifest/AndroidManifest.xml": readManifest() })],
  ["a manifest in plain XML", () => zipManifest(Buffer.from('<manifest package="com.fieldops.stock" />'))],
  ["a manifest that inflates to 20 MB", () => zipManifest(Buffer.concat([readManifest(), Buffer.alloc(20_000_000)]))],
  ["an invalid package name", () => createApk({ ...STOCK_COUNT, packageName: "stock count" })],
])("refuses %s", async (_, createContent) => {
  expect((await inspectContent(createContent())).code).toBe("apk_invalid");
});
