import ky, { HTTPError, NetworkError, TimeoutError } from 'ky';
import { ApiError, errorBodySchema } from './apiError.ts';
import { hasRequestBody, type Endpoint } from './endpoint.ts';
import { convertKeysToCamelCase, convertKeysToSnakeCase, convertToSnakeCase } from './keyCase.ts';

const REQUEST_TIMEOUT_MS = 60_000;
const MAX_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 1_000;
/** Bounds a Retry-After header, as a multiple of the first retry delay. */
const MAX_RETRY_DELAY_FACTOR = 20;

export type Fetch = (request: Request) => Promise<Response>;

export interface TransportOptions {
  baseUrl: string;
  fetch: Fetch;
  /** Of each attempt. */
  timeoutMs?: number;
  /** Doubles with each retry. */
  firstRetryDelayMs?: number;
}

export interface RequestOptions {
  /** Required by an endpoint whose tokenKind is 'user'. */
  bearerToken?: string;
  /** An aborted request rejects with signal.reason. */
  signal?: AbortSignal;
}

/** Sends one request and validates its response. Rejects with an ApiError. */
export async function sendHttpRequest<Input extends object, Output>(
  options: TransportOptions,
  endpoint: Endpoint<Input, Output>,
  input: Input,
  { bearerToken, signal }: RequestOptions = {},
): Promise<Output> {
  const { timeoutMs = REQUEST_TIMEOUT_MS, firstRetryDelayMs = FIRST_RETRY_DELAY_MS } = options;
  const responseText = await ky(endpoint.path, {
    prefix: options.baseUrl,
    method: endpoint.method,
    headers: { accept: 'application/json', authorization: bearerToken && `Bearer ${bearerToken}` },
    ...(hasRequestBody(endpoint)
      ? { json: convertKeysToSnakeCase(input) }
      : { searchParams: createSearchParams(input) }),
    // ky passes a Request, although its option has the wider type of the global fetch.
    fetch: (request) => fetchWholeResponse(options.fetch, request as Request),
    signal,
    timeout: timeoutMs,
    retry: {
      limit: endpoint.isIdempotent ? MAX_RETRY_COUNT : 0,
      methods: [endpoint.method],
      delay: (retryCount) => firstRetryDelayMs * 2 ** (retryCount - 1),
      maxRetryAfter: firstRetryDelayMs * MAX_RETRY_DELAY_FACTOR,
      shouldRetry: ({ error }) => error instanceof HTTPError && isTransient(error.response.status),
    },
  })
    .text()
    .catch((error: unknown) => {
      throw convertKyError(error);
    });
  return parseOutput(endpoint, responseText);
}

function isTransient(status: number): boolean {
  return status === 429 || status >= 500;
}

function createSearchParams(input: object): string[][] {
  return Object.entries(input)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => [convertToSnakeCase(key), String(value)]);
}

/**
 * ky does not recognize the phone's FetchError as a network error, so every rejection is classified
 * here. Reading the body here does the same for a connection that drops during the response.
 */
async function fetchWholeResponse(fetch: Fetch, request: Request): Promise<Response> {
  try {
    const response = await fetch(request);
    const { status, headers } = response;
    return new Response((await response.text()) || null, { status, headers });
  } catch (cause) {
    throw new NetworkError(request, { cause: cause instanceof Error ? cause : undefined });
  }
}

function convertKyError(cause: unknown): unknown {
  if (cause instanceof NetworkError) {
    return new ApiError({ kind: 'network' }, cause.message, { cause });
  }
  if (cause instanceof TimeoutError) {
    return new ApiError({ kind: 'timeout' }, cause.message, { cause });
  }
  if (cause instanceof HTTPError) {
    const body = errorBodySchema.validate(cause.data);
    const { code, message } = body.error
      ? { code: null, message: cause.message }
      : body.value.error;
    return new ApiError({ kind: 'http', status: cause.response.status, code }, message);
  }
  return cause;
}

function parseOutput<Input, Output>(endpoint: Endpoint<Input, Output>, text: string): Output {
  try {
    // A newer server may add fields.
    const result = endpoint.outputSchema.validate(convertKeysToCamelCase(JSON.parse(text)), {
      stripUnknown: { objects: true },
    });
    if (result.error) throw result.error;
    return result.value;
  } catch (cause) {
    const message = `The response of ${endpoint.method} ${endpoint.path} does not match its schema`;
    throw new ApiError({ kind: 'invalidResponse' }, message, { cause });
  }
}
