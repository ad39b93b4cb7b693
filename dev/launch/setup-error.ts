/** Something to put right on this machine. Its message is the one line that says how. */
export class SetupError extends Error {}
