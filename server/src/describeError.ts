/** The fields of `error` that are safe to log. The other fields of a driver's error can quote row values. */
export function describeError(error: unknown): { message: string; stack?: string } {
  // A refused connection to a host with several addresses is an AggregateError with an empty message.
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  return error instanceof Error ? { message: error.message, stack: error.stack } : { message: String(error) };
}
