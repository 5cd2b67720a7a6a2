import { ApiError } from '@poker-journal/api/apiError';

/** Returns the status and error code with which request rejects, such as "401 unauthorized". */
export async function getHttpFailure(request: Promise<unknown>): Promise<string> {
  try {
    await request;
  } catch (error) {
    if (!(error instanceof ApiError) || error.failure.kind !== 'http') throw error;
    return `${error.failure.status} ${error.failure.code}`;
  }
  throw new Error('request resolved, but an HTTP failure was expected');
}
