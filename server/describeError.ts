/** One line for an operator. `fetch` and `net` keep the useful part in `cause` or `errors`. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error.cause ? `${error.message} (${describeError(error.cause)})` : error.message;
}
