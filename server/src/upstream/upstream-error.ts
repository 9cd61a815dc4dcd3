/** A failed upstream call. The message is safe to log: it holds no address and no part of the request or reply. */
export class UpstreamError extends Error {
  override readonly name = 'UpstreamError';
  readonly status: number | null;
  readonly retryAfterMs: number | null;

  constructor(message: string, details: { status?: number; retryAfterMs?: number | null } = {}) {
    super(message);
    this.status = details.status ?? null;
    this.retryAfterMs = details.retryAfterMs ?? null;
  }
}

/** Describes any failure for a log line. Other errors' messages can quote data, so only their type is named. */
export function describeFailure(error: unknown): string {
  if (error instanceof UpstreamError) return error.message;
  return `unreadable reply (${error instanceof Error ? error.name : typeof error})`;
}

export function getRetryAfterMs(error: unknown): number {
  return error instanceof UpstreamError ? (error.retryAfterMs ?? 0) : 0;
}
