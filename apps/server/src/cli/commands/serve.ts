import type { Command } from 'commander';
import { runServer } from '../../run.ts';
import { createServer } from '../../server.ts';

export function define(command: Command): void {
  command
    .option('--port <number>', 'the port to listen on; 0 takes any free one (default: PORT, or 3000)')
    .action(async ({ port = process.env.PORT }: { port?: string }) => {
      const address = await runServer(await createServer({ env: { ...process.env, PORT: port } }));
      console.log(`Lottery Ticket Checker is running at ${address}`);
    });
}
