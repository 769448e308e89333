/** A missing prerequisite. Its one-line message is shown without a stack trace. */
export class StartupError extends Error {}
