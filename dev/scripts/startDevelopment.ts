// npm run dev: starts the development server and the app's browser preview.

import { spawn } from 'node:child_process';
import { join } from 'node:path';

const DEV_DIRECTORY = join(import.meta.dirname, '..');
const appPort = process.env.APP_PORT || '8081';
const serverPort = process.env.PORT || '3000';

// Without PostgreSQL the server prints one line and exits, and the preview keeps running.
const server = spawn(process.execPath, ['server/main.ts'], {
  cwd: DEV_DIRECTORY,
  env: { ...process.env, PORT: serverPort },
  stdio: ['ignore', 'inherit', 'inherit'],
});

const preview = spawn('expo', ['start', '--localhost', '--port', appPort], {
  cwd: DEV_DIRECTORY,
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${serverPort}`,
  },
  stdio: 'inherit',
});

preview.on('exit', (exitCode) => {
  server.kill();
  process.exitCode = exitCode ?? 0;
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => preview.kill(signal));

console.log(`App: http://localhost:${appPort}`);
console.log(`App with a year of sample data: http://localhost:${appPort}/?sample=year`);
