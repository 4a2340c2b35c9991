// Prints the details of the APK at the path in the first argument. Each line of JSON supersedes the one before it.
import { readFile } from "node:fs/promises";
import { unzipSync, zipSync } from "fflate";
import { Apk } from "node-apk";

const MAX_ENTRY_BYTES = new Map([
  ["AndroidManifest.xml", 4_000_000],
  ["resources.arsc", 64_000_000],
]);

/** node-apk inflates without a limit, so it gets an uncompressed archive of only the entries that it needs. */
async function openApk(path: string): Promise<Apk> {
  const entries = unzipSync(await readFile(path), {
    filter: ({ name, originalSize }) => originalSize < (MAX_ENTRY_BYTES.get(name) ?? 0),
  });
  return new Apk(Buffer.from(zipSync(entries, { level: 0 }).buffer));
}

function printDetails(details: object): Promise<unknown> {
  return new Promise((resolve) => process.stdout.write(`${JSON.stringify(details)}\n`, resolve));
}

function truncateText(value: unknown): string | null {
  return typeof value === "string" ? value.slice(0, 1000) : null;
}

const apk = await openApk(process.argv[2] ?? "");
const manifest = await apk.getManifestInfo();
const details = {
  packageName: truncateText(manifest.package),
  // Android treats a missing version code as the lowest one.
  versionCode: manifest.versionCode || 1,
  versionName: truncateText(manifest.versionName),
};
// Printed first, because an APK is usable even if node-apk cannot read its resource table.
await printDetails({ ...details, label: null });

const { applicationLabel } = manifest;
if (typeof applicationLabel === "number") {
  const translations = (await apk.getResources()).resolve(applicationLabel);
  const translation = translations.find(({ locale }) => locale === undefined) ?? translations[0];
  await printDetails({ ...details, label: truncateText(translation?.value) });
} else {
  await printDetails({ ...details, label: truncateText(applicationLabel) });
}
