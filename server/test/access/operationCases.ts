import { randomUUID } from "node:crypto";

/**
 * Each *.cases.ts file here exports:
 * - `cases`: per operationId, a function of `{ owner, device }` that returns a request which succeeds for them, as
 *   `{ params, query, body, headers }`. Another organization must get 404, or, if `privateText` is given, a response
 *   without it.
 *   `caller` replaces the owner or the device as the one for whom the request succeeds.
 * - `unscopedOperations` (optional): the operations that refer to no existing resource.
 */
const caseFiles = Object.values(import.meta.glob("./*.cases.ts", { eager: true }));

export const operationCases = Object.assign({}, ...caseFiles.map((file) => file.cases));

export const unscopedOperations = caseFiles.flatMap((file) => file.unscopedOperations ?? []);

export function callRoute(actor, route, { params = {}, query = {}, body, headers = {} } = {}) {
  const path = route.path.replace(/:(\w+)/g, (_, name) => params[name] ?? randomUUID());
  return actor[route.method](path, body).query(query).set(headers);
}
