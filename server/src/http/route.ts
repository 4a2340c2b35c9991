import type { Request, Response } from "express";
import type { z } from "zod";
import type { Access, Principal } from "../auth/principals.ts";
import type { Context } from "../context.ts";
import type { Scope } from "../database/scope.ts";

type RouteInput<RouteAccess extends Access, Params, Query, Body> = Principal<RouteAccess> & {
  context: Context;
  scope: Scope;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
};

/** One operation. The Express handler and the OpenAPI description both come from it. */
export type Route<
  RouteAccess extends Access = Access,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> = {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In Express syntax, such as `/devices/:id`. */
  path: string;
  operationId: string;
  summary: string;
  access: RouteAccess;
  /** Set on a public route that the fleet calls, so that it uses the agents' pool. */
  isFleetTraffic?: boolean;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Overrides the default size limit of a JSON body. */
  maxBodyBytes?: number;
  /** The media type of a body that `handle` reads from `request` itself. */
  rawBodyType?: string;
  /** Fields that the schema does not declare are removed. Without `result` or `rawResultType` the status is 204. */
  result?: Result;
  /** The media type of a response that `handle` writes to `response` itself. */
  rawResultType?: string;
  handle(input: RouteInput<RouteAccess, z.output<Params>, z.output<Query>, z.output<Body>>): Promise<z.input<Result>>;
};

/** Infers the handler's types from the schemas. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType,
>(route: Route<RouteAccess, Params, Query, Body, Result>): Route {
  return route as Route;
}
