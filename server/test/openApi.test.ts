import { expect, test } from "vitest";
import { createOpenApiDocument } from "../src/http/openApi.ts";
import { routes } from "../src/routes.ts";

const document = createOpenApiDocument(routes);

test("gives each operation its own ID", () => {
  expect(new Set(routes.map(({ operationId }) => operationId)).size).toBe(routes.length);
});

// Both defects come from calling nullable() on a named schema in place of allowNull().
test("has no intersection type", () => {
  expect(JSON.stringify(document).match(/"allOf":\[[^\]]*\]/g)).toBeNull();
});

test("has no named type that includes null", () => {
  const nullableSchemas = Object.entries(document.components.schemas).filter(([, { type }]) => Array.isArray(type));

  expect(nullableSchemas.map(([name]) => name)).toEqual([]);
});
