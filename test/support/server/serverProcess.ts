import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export const PRODUCTION_ENTRY_PATH = 'apps/server/src/main.ts';
export const DEVELOPMENT_ENTRY_PATH = 'dev/server/main.ts';

export interface ServerProcess {
  child: ChildProcess;
  /** Standard output and standard error so far. */
  getOutput: () => string;
  /** Resolves with the base URL, or rejects if the process exits first. */
  waitUntilListening: () => Promise<string>;
  waitForExitCode: () => Promise<number | null>;
}

/** Runs an entry point under Node on a free loopback port. */
export function spawnServer(entryPath: string, environment: NodeJS.ProcessEnv): ServerProcess {
  const child = spawn(process.execPath, [entryPath], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);
  const baseUrl = Promise.withResolvers<string>();
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => {
      output += chunk.toString();
      const match = /http:\/\/127\.0\.0\.1:\d+/.exec(output);
      if (match) baseUrl.resolve(match[0]);
    });
  }

  async function rejectOnExit(): Promise<never> {
    throw new Error(`${entryPath} exited with code ${await exitCode}: ${output}`);
  }

  return {
    child,
    getOutput: () => output,
    waitUntilListening: () => Promise.race([baseUrl.promise, rejectOnExit()]),
    waitForExitCode: () => exitCode,
  };
}
