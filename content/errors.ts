/** A fault that whoever edits the content can mend. It is printed without a stack. */
export class ContentError extends Error {}

/** Runs `work`, and names `where` on each line of any content error that comes of it. */
export function within<T>(where: string, work: () => T): T {
  try {
    return work();
  } catch (error) {
    if (error instanceof ContentError) error.message = error.message.replace(/^(?=.)/gm, () => `${where}: `);
    throw error;
  }
}

/** Maps the items, and goes on past a content error, so that one run lists all that there is to mend. */
export function gatherFaults<Item, Result>(items: readonly Item[], work: (item: Item) => Result): Result[] {
  const results: Result[] = [];
  const faults: string[] = [];
  for (const item of items) {
    try {
      results.push(work(item));
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      faults.push(error.message);
    }
  }
  if (faults.length > 0) throw new ContentError(faults.join('\n'));
  return results;
}

/** Ends a command: a content error with its message alone, anything else with its stack. */
export function exitWithError(error: unknown): void {
  console.error(error instanceof ContentError ? error.message : error);
  process.exitCode = 1;
}
