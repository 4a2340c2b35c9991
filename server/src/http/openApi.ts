import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from "@asteasolutions/zod-to-openapi";
import packageJson from "../../package.json" with { type: "json" };
import { eventSchemas } from "../events/messages.ts";
import { problemSchema } from "./problem.ts";
import type { Route } from "./route.ts";

const BINARY_CONTENT = { schema: { type: "string", format: "binary" } } as const;

function describeBody({ body, rawBodyType }: Route): NonNullable<RouteConfig["request"]>["body"] {
  if (body) return { required: true, content: { "application/json": { schema: body } } };
  return rawBodyType ? { required: true, content: { [rawBodyType]: BINARY_CONTENT } } : undefined;
}

function describeSuccess({ result, rawResultType }: Route): RouteConfig["responses"] {
  if (result) return { 200: { description: "Success", content: { "application/json": { schema: result } } } };
  if (rawResultType) return { 200: { description: "Success", content: { [rawResultType]: BINARY_CONTENT } } };
  return { 204: { description: "Success" } };
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, "{$1}"),
    operationId: route.operationId,
    summary: route.summary,
    "x-access": route.access,
    security: route.access === "public" ? [] : [{ [route.access === "device" ? "deviceSecret" : "userToken"]: [] }],
    request: { params: route.params, query: route.query, body: describeBody(route) },
    responses: {
      ...describeSuccess(route),
      default: { description: "Failure", content: { "application/problem+json": { schema: problemSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<OpenApiGeneratorV31["generateDocument"]> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "userToken", { type: "http", scheme: "bearer" });
  registry.registerComponent("securitySchemes", "deviceSecret", { type: "http", scheme: "bearer" });
  for (const route of routes) registry.registerPath(describeRoute(route));
  const generator = new OpenApiGeneratorV31([...registry.definitions, ...eventSchemas], {
    sortComponents: "alphabetically",
  });
  return generator.generateDocument({
    openapi: "3.1.0",
    info: { title: "Tetherline API", version: packageJson.version },
  });
}
