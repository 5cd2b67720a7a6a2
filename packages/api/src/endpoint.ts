import Joi from 'joi';

export type TokenKind = 'installation' | 'user';

/**
 * One route, shared by the server and the client. Types and schemas use camelCase keys; both sides
 * convert them to snake_case on the wire.
 */
export interface Endpoint<Input, Output> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** The kind of bearer token that the route requires, or null for a public route. */
  tokenKind: TokenKind | null;
  /** Whether the client may repeat the request after a 429 or 5xx response. */
  isIdempotent: boolean;
  /** Validates the JSON body, or the query string of a GET or DELETE. */
  inputSchema: Joi.ObjectSchema<Input>;
  outputSchema: Joi.ObjectSchema<Output>;
}

export type Empty = Record<string, never>;

export const emptySchema = Joi.object<Empty>({});

export function hasRequestBody({ method }: Pick<Endpoint<Empty, Empty>, 'method'>): boolean {
  return method === 'POST' || method === 'PUT';
}
