// Runs `npm run dev` on a database of its own, until Playwright signals the process group.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createTestDatabase } from '../server/testDatabase.ts';

const database = await createTestDatabase();
const development = spawn('npm', ['run', 'dev'], {
  // CI turns off Metro's file watching.
  env: { ...process.env, DATABASE_URL: database.url, CI: '1' },
  stdio: 'inherit',
});
process.on('SIGTERM', () => development.kill());
await once(development, 'exit');
await database.dropDatabase();
