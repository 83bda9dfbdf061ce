/** A missing prerequisite. Its message names the fix, so it is printed without a stack trace. */
export class SetupError extends Error {}

export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
