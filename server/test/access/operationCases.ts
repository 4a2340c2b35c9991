/**
 * Each *.cases.ts file here exports:
 * - `cases`: per operationId, a function of `{ owner, device }` that returns a request which succeeds for them, as
 *   `{ params, query, body, headers }`. A stranger must get 404, or, if `privateText` is given, a response without it.
 *   `caller` replaces the owner or the device as the one for whom the request succeeds.
 * - `unscopedOperations` (optional): the operations that refer to no existing resource.
 */
const caseFiles = Object.values(import.meta.glob("./*.cases.ts", { eager: true }));

export const operationCases = Object.assign({}, ...caseFiles.map((file) => file.cases));

export const unscopedOperations = caseFiles.flatMap((file) => file.unscopedOperations ?? []);
