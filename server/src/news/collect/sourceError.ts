/** A fault of the source, in words for the staff page. */
export class SourceError extends Error {
  constructor(
    message: string,
    readonly reply?: { status: number; retryAfter: string | null },
  ) {
    super(message);
  }
}
