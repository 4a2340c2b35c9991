import { readFile, writeFile } from "node:fs/promises";
import openapiTypescript, { astToString } from "openapi-typescript";

const HEADER = "// Generated from server/openapi.json by `npm run generate`. Do not edit.\n\n";
const CONSTRAINT_KEYWORDS = ["minimum", "maximum", "minLength", "maxLength", "minItems", "maxItems", "pattern"];

type Schema = { properties?: Record<string, Schema>; items?: { pattern?: string } };
type Operation = { operationId: string; parameters?: { name: string; in: string; schema: Schema }[] };
type OpenApiDocument = {
  components: { schemas: Record<string, Schema> };
  paths: Record<string, Record<string, Operation>>;
};

/** Builds an object from the entries whose value is not empty. */
function collectEntries(entries: [string, object][]): object {
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function pickConstraints(schema: Schema): object {
  const constraints = Object.entries(schema).filter(([keyword]) => CONSTRAINT_KEYWORDS.includes(keyword));
  return { ...Object.fromEntries(constraints), ...(schema.items?.pattern && { itemPattern: schema.items.pattern }) };
}

function pickPropertyConstraints({ properties = {} }: Schema): object {
  return collectEntries(Object.entries(properties).map(([name, schema]) => [name, pickConstraints(schema)]));
}

function pickQueryConstraints({ parameters = [] }: Operation): object {
  const queryParameters = parameters.filter((parameter) => parameter.in === "query");
  return collectEntries(queryParameters.map(({ name, schema }) => [name, pickConstraints(schema)]));
}

function declareConstant(name: string, entries: [string, object][]): string {
  return `export const ${name} = ${JSON.stringify(collectEntries(entries), null, 2)} as const;\n`;
}

/** The app validates with these limits, so each rule is declared once, on the server. */
function generateConstraints({ components, paths }: OpenApiDocument): string {
  const schemas = Object.entries(components.schemas);
  const operations = Object.values(paths).flatMap((operationsByMethod) => Object.values(operationsByMethod));
  return [
    declareConstant(
      "constraints",
      schemas.map(([name, schema]) => [name, pickPropertyConstraints(schema)]),
    ),
    declareConstant(
      "queryConstraints",
      operations.map((operation) => [operation.operationId, pickQueryConstraints(operation)]),
    ),
  ].join("\n");
}

const documentUrl = new URL("../server/openapi.json", import.meta.url);
const types = astToString(await openapiTypescript(documentUrl, { defaultNonNullable: false }));
const constraints = generateConstraints(JSON.parse(await readFile(documentUrl, "utf8")));
await writeFile(new URL("../src/Api/schema.ts", import.meta.url), HEADER + types);
await writeFile(new URL("../src/Api/constraints.ts", import.meta.url), HEADER + constraints);
