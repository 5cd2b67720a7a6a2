import { hasRequestBody, type Endpoint } from '@poker-journal/api/endpoint';
import { CREATE_INSTALLATION } from '@poker-journal/api/installations';
import { convertKeysToCamelCase, convertKeysToSnakeCase } from '@poker-journal/api/keyCase';
import type { Fetch } from '@poker-journal/api/transport';

type RouteIdentity = Pick<Endpoint<unknown, unknown>, 'method' | 'path'>;

function getRouteKey({ method, path }: { method: string; path: string }): string {
  return `${method} ${path}`;
}

export function createErrorResponse(status: number, code: string, message = code): Response {
  return new Response(JSON.stringify({ error: { code, message } }), {
    status,
    headers: { 'content-type': 'application/json' },
  });
}

/** Stands in for the server behind the real API client, in tests that have no PostgreSQL. */
export class FakeServer {
  private readonly responders = new Map<string, Fetch>();
  private readonly requestedRouteKeys: string[] = [];

  constructor() {
    this.setHandler(CREATE_INSTALLATION, () => ({ installationToken: 'fake-installation-token' }));
  }

  readonly fetch: Fetch = async (request) => {
    const routeKey = getRouteKey({ method: request.method, path: new URL(request.url).pathname });
    this.requestedRouteKeys.push(routeKey);
    return this.responders.get(routeKey)?.(request) ?? createErrorResponse(404, 'not_found');
  };

  /** Answers endpoint with the output of handleRequest, after validating the input. */
  setHandler<Input, Output>(
    endpoint: Endpoint<Input, Output>,
    handleRequest: (input: Input) => Output | Promise<Output>,
  ): void {
    this.setResponder(endpoint, async (request) => {
      const wireInput = hasRequestBody(endpoint)
        ? await request.json()
        : Object.fromEntries(new URL(request.url).searchParams);
      const input = endpoint.inputSchema.validate(convertKeysToCamelCase(wireInput));
      if (input.error) return createErrorResponse(400, 'invalid_request', input.error.message);
      return new Response(JSON.stringify(convertKeysToSnakeCase(await handleRequest(input.value))));
    });
  }

  /** Answers endpoint with a raw response, such as an error status or malformed JSON. */
  setResponder(endpoint: RouteIdentity, createResponse: Fetch): void {
    this.responders.set(getRouteKey(endpoint), createResponse);
  }

  countRequests(endpoint: RouteIdentity): number {
    return this.requestedRouteKeys.filter((key) => key === getRouteKey(endpoint)).length;
  }
}
