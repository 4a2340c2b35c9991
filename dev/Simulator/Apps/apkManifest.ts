import { strFromU8, unzipSync } from "fflate";
import { createPackage, type SimulatedPackage } from "./packageState.ts";

const MANIFEST_ENTRY = "AndroidManifest.xml";
/** Test APKs name their signer in this entry. Real signatures are not verified. */
const SIGNER_ENTRY = "META-INF/SIGNER";

// Constants of Android's binary XML format, as in ResourceTypes.h.
const STRING_POOL_OFFSET = 8;
const UTF8_FLAG = 0x100;
const START_ELEMENT_TYPE = 0x102;
const STRING_VALUE_TYPE = 3;
const ATTRIBUTE_BYTES = 20;

function readString(view: DataView, index: number): string {
  const isUtf8 = (view.getUint32(STRING_POOL_OFFSET + 16, true) & UTF8_FLAG) !== 0;
  const stringsOffset = STRING_POOL_OFFSET + view.getUint32(STRING_POOL_OFFSET + 20, true);
  const offset = stringsOffset + view.getUint32(STRING_POOL_OFFSET + 28 + index * 4, true);
  const byteCount = isUtf8 ? view.getUint8(offset + 1) : view.getUint16(offset, true) * 2;
  const bytes = new Uint8Array(view.buffer, view.byteOffset + offset + 2, byteCount);
  return new TextDecoder(isUtf8 ? "utf-8" : "utf-16le").decode(bytes);
}

/** Returns every attribute under a key such as "manifest.package". */
function readAttributes(manifest: Uint8Array): Map<string, string | number> {
  const view = new DataView(manifest.buffer, manifest.byteOffset, manifest.byteLength);
  const attributes = new Map<string, string | number>();
  for (let chunk = STRING_POOL_OFFSET; chunk < view.byteLength; chunk += view.getUint32(chunk + 4, true) || Infinity) {
    if (view.getUint16(chunk, true) !== START_ELEMENT_TYPE) continue;
    const tag = readString(view, view.getUint32(chunk + 20, true));
    for (let index = 0; index < view.getUint16(chunk + 28, true); index++) {
      const attribute = chunk + 36 + index * ATTRIBUTE_BYTES;
      const name = readString(view, view.getUint32(attribute + 4, true));
      const data = view.getUint32(attribute + 16, true);
      const isText = view.getUint8(attribute + 15) === STRING_VALUE_TYPE;
      attributes.set(`${tag}.${name}`, isText ? readString(view, data) : data);
    }
  }
  return attributes;
}

/** A label that is a resource reference is not resolved; the package name takes its place. */
export function readApk(content: Uint8Array): SimulatedPackage {
  const entries = unzipSync(content, { filter: ({ name }) => name === MANIFEST_ENTRY || name === SIGNER_ENTRY });
  const attributes = readAttributes(entries[MANIFEST_ENTRY] ?? new Uint8Array());
  const packageName = String(attributes.get("manifest.package"));
  const label = attributes.get("application.label");
  const versionName = attributes.get("manifest.versionName");
  return createPackage(packageName, typeof label === "string" ? label : packageName, {
    versionCode: Number(attributes.get("manifest.versionCode") ?? 0),
    versionName: typeof versionName === "string" ? versionName : null,
    signer: strFromU8(entries[SIGNER_ENTRY] ?? new Uint8Array()),
  });
}
