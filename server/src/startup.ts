/** A fault that the operator can correct. Its message names the variable and the correction. */
export class StartupError extends Error {}

/** Runs an entry point. A `StartupError` is printed without a stack trace and exits with status 1. */
export async function runProgram(program: () => Promise<void>): Promise<void> {
  try {
    await program();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
