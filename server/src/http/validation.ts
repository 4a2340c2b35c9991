import { z } from "zod";
import { createValidationProblem } from "./problem.ts";

/** Keeps the answer to a large invalid array small. */
const MAX_REPORTED_ERRORS = 10;

/** Soft hyphens, zero-width spaces and direction marks come along with pasted text. Joiners shape words, and stay. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u2060\p{Bidi_Control}]/gu;

/** For an ID in a request. PostgreSQL returns UUIDs in lower case, and the server compares them as strings. */
export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** The server does not know its public address, so the console passes the one that it uses. */
export const serverUrlSchema = z
  .url({ protocol: /^https?$/ })
  .max(200)
  .refine(isPlainText, "must not contain control characters");

export const emailSchema = z
  .string()
  .overwrite(removeInvisibleCharacters)
  .normalize("NFKC")
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .regex(/^[^\s@"(),:;<>[\\\]]+@(?:[^\s@"(),.:;<>[\\\]]+\.)+[^\s@"(),.:;<>[\\\]]{2,}$/, "must be an e-mail address")
  .refine(isPlainText, "must not contain control characters");

function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, "");
}

function isPlainText(text: string): boolean {
  return text.isWellFormed() && !/\p{Cc}/u.test(text);
}

/** One line of text in any script. Invisible characters and surplus white space go before the length is checked. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  const error = `must have ${minLength} to ${maxLength} characters`;
  return z
    .string()
    .overwrite((text) => removeInvisibleCharacters(text).normalize("NFC").replace(/\s+/g, " ").trim())
    .min(minLength, error)
    .max(maxLength, error)
    .refine(isPlainText, "must not contain control characters");
}

export const searchSchema = createTextSchema(0, 100).optional();

/** Text that is kept exactly as sent. It only has to be something that PostgreSQL can store. */
export function createVerbatimTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => text.isWellFormed() && !text.includes("\0"), "must be Unicode text without NUL characters");
}

export function createIntegerSchema(minimum: number, maximum: number): z.ZodInt {
  const error = `must be a whole number from ${minimum} to ${maximum}`;
  return z.int({ error }).min(minimum, error).max(maximum, error);
}

/** For a schema with an OpenAPI `id`, whose `nullable()` would generate a type without null or change the named type. */
export function allowNull<Schema extends z.ZodType>(schema: Schema): z.ZodUnion<readonly [Schema, z.ZodNull]> {
  return z.union([schema, z.null()]);
}

/** Throws a problem that names each invalid field. `inputName` stands for the input as a whole. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  inputName: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ERRORS);
  throw createValidationProblem(issues.map(({ path, message }) => ({ field: path.join(".") || inputName, message })));
}
