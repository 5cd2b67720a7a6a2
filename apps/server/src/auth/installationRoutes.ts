import { randomUUID } from 'node:crypto';
import { CREATE_INSTALLATION } from '@poker-journal/api/installations';
import { DAY_SECONDS, HOUR_SECONDS } from '../http/rateLimits.ts';
import type { Router } from '../http/router.ts';
import type { TokenService } from './tokens.ts';

const TOKEN_LIFETIME_SECONDS = 90 * DAY_SECONDS;

export function addInstallationRoutes(router: Router, tokens: TokenService): void {
  router.addRoute(CREATE_INSTALLATION, {
    addressLimit: { requestCount: 60, windowSeconds: HOUR_SECONDS },
    async handleRequest() {
      const token = await tokens.issueToken('installation', randomUUID(), TOKEN_LIFETIME_SECONDS);
      return { installationToken: token };
    },
  });
}
