import { constraints } from "../Api/constraints.ts";

const NAME_LIMITS = constraints.OrganizationInput.name;

/** Returns the message for an invalid `name`, or null. */
export function validateOrganizationName(name: string): string | null {
  const { length } = name.trim();
  if (length < NAME_LIMITS.minLength) return `Enter at least ${NAME_LIMITS.minLength} characters.`;
  return length > NAME_LIMITS.maxLength ? `Use at most ${NAME_LIMITS.maxLength} characters; this has ${length}.` : null;
}
