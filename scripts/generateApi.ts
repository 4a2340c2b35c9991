import { readFile, writeFile } from "node:fs/promises";
import openapiTypescript, { astToString } from "openapi-typescript";

const HEADER = "// Generated from server/openapi.json by `npm run generate`. Do not edit.\n\n";
const CONSTRAINT_KEYWORDS = ["minimum", "maximum", "minLength", "maxLength", "minItems", "maxItems", "pattern"];

type Properties = Record<string, Record<string, unknown>>;

const documentUrl = new URL("../server/openapi.json", import.meta.url);

function mapValues<Value>(record: Record<string, Value>, mapValue: (value: Value) => object): object {
  const entries = Object.entries(record).map(([key, value]) => [key, mapValue(value)] as const);
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function pickConstraints(property: Record<string, unknown>): object {
  const constraints = Object.entries(property).filter(([keyword]) => CONSTRAINT_KEYWORDS.includes(keyword));
  const itemConstraints = pickItemConstraints(property.items as Record<string, unknown> | undefined);
  return { ...Object.fromEntries(constraints), ...itemConstraints };
}

function pickItemConstraints(items: Record<string, unknown> = {}): object {
  return typeof items.pattern === "string" ? { itemPattern: items.pattern } : {};
}

/** Forms validate with these limits, so each rule is declared once, on the server. */
async function generateConstraints(): Promise<string> {
  const document = JSON.parse(await readFile(documentUrl, "utf8"));
  const schemas: Record<string, { properties?: Properties }> = document.components.schemas;
  const constraints = mapValues(schemas, ({ properties = {} }) => mapValues(properties, pickConstraints));
  return `export const constraints = ${JSON.stringify(constraints, null, 2)} as const;\n`;
}

const types = astToString(await openapiTypescript(documentUrl, { defaultNonNullable: false }));
await writeFile(new URL("../src/Api/schema.ts", import.meta.url), HEADER + types);
await writeFile(new URL("../src/Api/constraints.ts", import.meta.url), HEADER + (await generateConstraints()));
