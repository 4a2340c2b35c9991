/** Returns the message for an invalid trimmed `name`, or null. */
export function validateName(name: string, { maxLength }: { maxLength: number }): string | null {
  if (name === "") return "Enter a name.";
  return name.length > maxLength ? `Use at most ${maxLength} characters.` : null;
}
