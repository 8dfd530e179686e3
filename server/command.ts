/** What the entry points share: how one fails, and how one is stopped. */

/** Runs `main`. If it throws, prints why and exits with status 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error((error instanceof Error && error.message) || error);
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
