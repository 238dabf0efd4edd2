/** A fault that the operator can fix. Its message names the cause and the fix. */
export class OperatorError extends Error {}

/** Runs a command, and prints an `OperatorError` without a stack trace. */
export async function runCommand(command: () => Promise<unknown>) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof OperatorError)) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
  }
}
