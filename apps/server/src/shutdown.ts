import type { FastifyInstance } from 'fastify';

const SHUTDOWN_TIMEOUT_MS = 60_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** On SIGINT or SIGTERM, stops listening, finishes open requests and runs the onClose hooks. */
export function closeOnSignal(app: FastifyInstance): void {
  async function closeApp(signal: NodeJS.Signals): Promise<void> {
    app.log.info(`Shutting down on ${signal}`);
    setTimeout(() => {
      app.log.error(`Shutdown did not finish in ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    // A keep-alive connection would otherwise stay open after its last response.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    await app.close();
  }
  process.once('SIGINT', closeApp);
  process.once('SIGTERM', closeApp);
}
