/** An error in the command's arguments. It is reported without a stack trace. */
export class UsageError extends Error {}

function isUsageError(error: unknown): error is Error {
  if (error instanceof UsageError) return true;
  return error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
}

/** Runs a command-line program and sets a non-zero exit code when it throws. */
export async function runCommand(main: () => void | Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(isUsageError(error) ? `Error: ${error.message}` : error);
    process.exitCode = 1;
  }
}
