import { promisify } from "node:util";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import { pinoHttp } from "pino-http";
import { authenticateRequest } from "../auth/principals.ts";
import type { Context } from "../context.ts";
import { createScope } from "../database/scope.ts";
import { handleError } from "./errorHandler.ts";
import { Problem } from "./problem.ts";
import type { Route } from "./route.ts";
import { parseInput } from "./validation.ts";

const DEFAULT_MAX_BODY_BYTES = 100_000;

function parseParams(route: Route, params: unknown): Record<string, unknown> {
  if (!route.params) return {};
  const result = route.params.safeParse(params);
  if (!result.success) throw new Problem("not_found");
  return result.data;
}

function createHandler(context: Context, route: Route): RequestHandler {
  const readJsonBody = promisify(express.json({ limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES }));
  const database = route.access === "device" || route.isFleetTraffic ? context.agentDatabase : context.adminDatabase;

  return async (request, response) => {
    const authenticate = () =>
      authenticateRequest(context, createScope(context, database), route.access, request.headers.authorization);
    // Authentication comes first, so that an anonymous client cannot make the server parse a large body.
    let principal = await authenticate();
    if (route.body) {
      const isBodyPending = !request.complete;
      await readJsonBody(request, response);
      // The client decides how long the body takes, and its credential may have been revoked meanwhile.
      if (isBodyPending) principal = await authenticate();
    }
    const result = await route.handle({
      ...principal,
      context,
      scope: createScope(context, database),
      params: parseParams(route, request.params),
      query: route.query ? parseInput(route.query, request.query, "query") : {},
      body: route.body && parseInput(route.body, request.body, "body"),
      request,
      response,
    });
    if (route.result) response.json(route.result.parse(result));
    else if (!route.rawResultType) response.status(204).end();
  };
}

export function createApp(context: Context, routes: Route[]): Express {
  const app = express();
  app.set("trust proxy", context.config.TRUST_PROXY);
  app.set("etag", false);
  app.use(
    pinoHttp({
      logger: context.logger,
      // Headers and bodies hold credentials, so only these fields are logged.
      serializers: {
        req: ({ method, url }: { method: string; url: string }) => ({ method, url }),
        res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
      },
    }),
  );
  app.use(helmet(), (_request, response, next) => {
    response.setHeader("Cache-Control", "no-store");
    next();
  });
  for (const route of routes) app[route.method](route.path, createHandler(context, route));
  app.use(() => {
    throw new Problem("not_found");
  });
  app.use(handleError);
  return app;
}
