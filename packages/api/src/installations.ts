import Joi from 'joi';
import { emptySchema, type Empty, type Endpoint } from './endpoint.ts';

/** Issues an anonymous token, which is linked to no account. */
export const CREATE_INSTALLATION: Endpoint<Empty, { installationToken: string }> = {
  method: 'POST',
  path: '/v1/installations',
  tokenKind: null,
  isIdempotent: true,
  inputSchema: emptySchema,
  outputSchema: Joi.object({ installationToken: Joi.string().required() }),
};
