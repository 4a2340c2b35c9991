/** A problem with the machine or the settings, which one line explains better than a stack trace. */
export class SetupError extends Error {}
