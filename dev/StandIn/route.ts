import { ApiError } from "../../src/Api/errors.ts";
import type { Page } from "../../src/Api/pagination.ts";
import type { paths } from "../../src/Api/schema.ts";
import type { Problem, ProblemCode } from "../../src/Api/types.ts";
import type { StandIn } from "./standIn.ts";

export type Method = "get" | "post" | "put" | "patch" | "delete";

type JsonContent<Message> = Message extends { content: { "application/json": infer Json } } ? Json : undefined;

type RouteInput<Operation> = Operation extends { parameters: { path?: infer Params; query?: infer Query } }
  ? {
      standIn: StandIn;
      params: NonNullable<Params>;
      /** The values arrive as strings. */
      query: { [Name in keyof NonNullable<Query>]?: string };
      body: Operation extends { requestBody?: infer Body } ? JsonContent<NonNullable<Body>> : undefined;
    }
  : never;

/** An operation without a response body ignores the result, so its handler needs no return statement. */
type RouteResult<Operation> = Operation extends { responses: { 200: infer Success } } ? JsonContent<Success> : unknown;

export type Route = {
  method: Method;
  path: keyof paths;
  handle(input: { standIn: StandIn; params: object; query: object; body: unknown }): unknown;
};

/** Types `handle` by the generated operation. It returns the response body, or throws `createProblem`. */
export function defineRoute<Path extends keyof paths, PathMethod extends Method>(
  method: PathMethod,
  path: Path,
  handle: (input: RouteInput<paths[Path][PathMethod]>) => RouteResult<paths[Path][PathMethod]>,
): Route {
  return { method, path, handle: handle as Route["handle"] };
}

export function createProblem(status: number, code: ProblemCode, extensions: Partial<Problem> = {}): ApiError {
  return new ApiError({ status, code, title: code, ...extensions });
}

export function findById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw createProblem(404, "not_found");
  return item;
}

/** The cursor is the index of the page's first item. */
export function createPage<Item>(items: Item[], query: { cursor?: string; limit?: string }): Page<Item> {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.limit ?? 50);
  return { items: items.slice(startIndex, endIndex), nextCursor: endIndex < items.length ? String(endIndex) : null };
}
