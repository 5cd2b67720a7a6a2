const OVERLOAD_RETRY_AFTER_SECONDS = 3;

/** A refusal that is sent to the client as an ErrorBody. */
export class HttpError extends Error {
  override name = 'HttpError';
  readonly statusCode: number;
  readonly code: string;
  readonly retryAfterSeconds: number | undefined;

  constructor(statusCode: number, code: string, message: string, retryAfterSeconds?: number) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function createOverloadError(message: string): HttpError {
  return new HttpError(503, 'overloaded', message, OVERLOAD_RETRY_AFTER_SECONDS);
}
