import type { FastifyInstance } from 'fastify';

const SHUTDOWN_TIMEOUT_MS = 60_000;

/** On SIGINT or SIGTERM, stops listening, finishes open requests and runs the onClose hooks. */
export function closeOnSignal(app: FastifyInstance): void {
  async function closeApp(): Promise<void> {
    setTimeout(() => {
      app.log.error(`Shutdown did not finish in ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    await app.close();
  }
  process.once('SIGINT', closeApp);
  process.once('SIGTERM', closeApp);
}
