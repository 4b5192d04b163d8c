/** The one way out for an error that is caught and not shown to the user. `where` names the work that failed. */
export function reportError(where: string, error: unknown): void {
  // The cause says more, and a failed query's own message lists its values, which may be positions.
  if (error instanceof Error && error.cause) return reportError(where, error.cause);
  console.warn(`${where}: ${String(error)}`);
}
