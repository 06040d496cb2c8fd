/** A fault that whoever edits the content can mend. It is printed without a stack. */
export class ContentError extends Error {}

/** The upstream files could not be had at all, as opposed to being had and found faulty. */
export class SourcesUnreachable extends ContentError {}

/** Runs `work`, and names `where` in any content error that comes of it. */
export function within<T>(where: string, work: () => T): T {
  try {
    return work();
  } catch (error) {
    if (error instanceof ContentError) error.message = `${where}: ${error.message}`;
    throw error;
  }
}

/** Ends a command: a content error with its message alone, anything else with its stack. */
export function exitWithError(error: unknown): void {
  console.error(error instanceof ContentError ? error.message : error);
  process.exitCode = 1;
}
