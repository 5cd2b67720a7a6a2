import Joi from 'joi';

/** The body of every 4xx and 5xx response. */
export interface ErrorBody {
  error: {
    /** A stable snake_case identifier, such as `rate_limited`. */
    code: string;
    /** Technical. It never reaches a screen. */
    message: string;
  };
}

export const errorBodySchema = Joi.object<ErrorBody>({
  error: Joi.object({ code: Joi.string(), message: Joi.string() }),
}).prefs({ presence: 'required', allowUnknown: true });

export type ApiFailure =
  | { kind: 'network' }
  | { kind: 'timeout' }
  | { kind: 'invalidResponse' }
  /** code is null if the body is not an ErrorBody, such as a proxy's error page. */
  | { kind: 'http'; status: number; code: string | null };

export class ApiError extends Error {
  override name = 'ApiError';
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.failure = failure;
  }
}

/** Returns the server's error code, or null if error is not an ErrorBody response. */
export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError && error.failure.kind === 'http' ? error.failure.code : null;
}
