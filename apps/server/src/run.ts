import type { Server } from './server.ts';

const DRAIN_LIMIT_MS = 25_000;

/** Serves until the process is told to stop, then drains. Gives the address. */
export async function runServer(server: Server): Promise<string> {
  const address = await server.listen().catch(async (error: NodeJS.ErrnoException) => {
    await server.close();
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${server.context.settings.PORT} is in use. Choose another with PORT or --port.`);
  });
  await server.context.jobs.startWorkers();

  let stopping = false;
  async function stop(): Promise<void> {
    // A terminal and npm both pass on one Ctrl-C.
    if (stopping) return;
    stopping = true;
    setTimeout(() => process.exit(1), DRAIN_LIMIT_MS);
    // A kept-alive connection would otherwise stay open after its last reply.
    setInterval(() => server.app.server.closeIdleConnections(), 100);
    await server.close();
    process.exit(0);
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);
  return address;
}
