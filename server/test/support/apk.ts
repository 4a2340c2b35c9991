import { strToU8, zipSync } from "fflate";

// Builds APKs in Android's binary XML and resource formats, which ResourceTypes.h defines.
const CHUNK_TYPES = { strings: 1, table: 2, xml: 3, start: 0x102, end: 0x103, package: 0x200, type: 0x201 };
const VALUE_TYPES = { reference: 1, string: 3, integer: 0x10 };
const NONE = 0xffffffff;
const LABEL_RESOURCE_ID = 0x7f010000;

export type ApkOptions = {
  packageName: string;
  label: string;
  versionCode: number;
  versionName?: string;
  /** Stands for the signing certificate on a simulated device. */
  signer?: string;
  /** Makes the label a reference into this resource table. */
  resourceTable?: Uint8Array;
  paddingBytes?: number;
};

type Attribute = [name: string, type: keyof typeof VALUE_TYPES, value: string | number];

const encode16 = (...values: number[]): Buffer => Buffer.from(Uint16Array.from(values).buffer);
const encode32 = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);

function encodeChunk(type: keyof typeof CHUNK_TYPES, header: Buffer, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  const headerSize = 8 + header.length;
  return Buffer.concat([encode16(CHUNK_TYPES[type], headerSize), encode32(headerSize + body.length), header, body]);
}

function encodeStringPool(strings: string[]): Buffer {
  const entries = strings.map((text) => Buffer.concat([encode16(text.length), Buffer.from(`${text}\0`, "utf16le")]));
  const offsets = entries.map((_, index) => Buffer.concat(entries.slice(0, index)).length);
  const header = encode32(strings.length, 0, 0, 28 + 4 * strings.length, 0);
  return encodeChunk("strings", header, encode32(...offsets), ...entries);
}

function encodeValue(type: keyof typeof VALUE_TYPES, data: number): Buffer {
  return Buffer.concat([encode16(8, VALUE_TYPES[type] << 8), encode32(data)]);
}

function encodeManifest({ packageName, label, versionCode, versionName, resourceTable }: ApkOptions): Buffer {
  const strings: string[] = [];
  const addString = (text: string): number => strings.push(text) - 1;

  function encodeElement(tag: string, attributes: Attribute[], ...children: Buffer[]): Buffer {
    const name = encode32(NONE, addString(tag));
    const encodedAttributes = attributes.flatMap(([attributeName, type, value]) => [
      encode32(NONE, addString(attributeName), NONE),
      encodeValue(type, typeof value === "string" ? addString(value) : value),
    ]);
    const layout = encode16(20, 20, attributes.length, 0, 0, 0);
    const start = encodeChunk("start", encode32(1, NONE), name, layout, ...encodedAttributes);
    return Buffer.concat([start, ...children, encodeChunk("end", encode32(1, NONE), name)]);
  }

  const application = encodeElement("application", [
    resourceTable ? ["label", "reference", LABEL_RESOURCE_ID] : ["label", "string", label],
  ]);
  const attributes: Attribute[] = [
    ["package", "string", packageName],
    ["versionCode", "integer", versionCode],
    ["versionName", "string", versionName ?? `${versionCode}.0`],
  ];
  const manifest = encodeElement("manifest", attributes, application);
  return encodeChunk("xml", Buffer.alloc(0), encodeStringPool(strings), manifest);
}

/** Returns a resource table with the label in each language. The key "" is the default language. */
export function createResourceTable(labels: Record<string, string>): Buffer {
  const translations = Object.keys(labels).map((language, index) => {
    const configuration = Buffer.concat([encode32(28, 0), Buffer.from(language.padEnd(20, "\0"))]);
    const header = Buffer.concat([encode32(1, 1, 52), configuration]);
    return encodeChunk("type", header, encode32(0), encode16(8, 0), encode32(0), encodeValue("string", index));
  });
  const packageHeader = Buffer.concat([encode32(LABEL_RESOURCE_ID >>> 24), Buffer.alloc(256 + 16)]);
  const resources = encodeChunk("package", packageHeader, ...translations);
  return encodeChunk("table", encode32(1), encodeStringPool(Object.values(labels)), resources);
}

export function createApk(options: ApkOptions): Buffer<ArrayBuffer> {
  const archive = zipSync({
    "AndroidManifest.xml": encodeManifest(options),
    "META-INF/SIGNER": strToU8(options.signer ?? "release"),
    "classes.dex": [new Uint8Array(options.paddingBytes ?? 0), { level: 0 }],
    ...(options.resourceTable && { "resources.arsc": options.resourceTable }),
  });
  return Buffer.from(archive);
}
