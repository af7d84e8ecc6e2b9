import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from './context';
import { StartupError } from './startup';

const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Listens until SIGINT or SIGTERM, then completes the open requests and closes the database pool. */
export async function serveApp(app: FastifyInstance, { config, dataSource }: AppContext): Promise<void> {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'Shutting down after an uncaught error');
    else app.log.info({ signal }, 'Shutting down');
    await app.close();
    await dataSource.destroy();
  });

  try {
    await app.listen({ host: config.HOST, port: config.PORT });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new StartupError(`Port ${config.PORT} is in use. Stop the other process or set PORT.`);
  }
}
