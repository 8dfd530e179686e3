/** What the entry points share: how one fails, and how one is stopped. */

/** The messages of an error and its causes. Node gives a refused connection only a code. */
function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const own = error.message || String((error as NodeJS.ErrnoException).code);
  return error.cause ? `${own}\nCause: ${explain(error.cause)}` : own;
}

/** Runs `main`. If it throws, prints why and exits with status 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(explain(error));
    process.exit(1);
  });
}

/** Resolves at the first SIGINT or SIGTERM. Repeats are ignored, since npm passes each on again. */
export function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
