import { Command } from 'commander';
import { messageOf } from './output.ts';

interface CommandModule {
  /** Adds the command's arguments, options and action. */
  define(command: Command): void;
}

const COMMANDS: Record<string, [summary: string, load: () => Promise<CommandModule>]> = {
  serve: ['Serve the API and the web app', () => import('./commands/serve.ts')],
  read: ['Read the tickets in photos', () => import('./commands/read.ts')],
  check: ['Say what tickets have won', () => import('./commands/check.ts')],
  history: ['Find the past draws in which a line would have won', () => import('./commands/history.ts')],
  import: [
    "Import saved pages and downloads of the operators' results",
    () => import('./commands/import.ts'),
  ],
  status: ['Show how complete and fresh the results are', () => import('./commands/status.ts')],
};

const program = new Command('lotto').description('Check Canadian lottery tickets').showHelpAfterError();
const [first, second] = process.argv.slice(2);
const wanted = first === 'help' ? second : first;

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

try {
  for (const [name, [summary, load]] of Object.entries(COMMANDS)) {
    const command = program.command(name).description(summary);
    // Only the command that was asked for is loaded, which keeps start-up quick.
    if (name === wanted) (await load()).define(command);
  }
  await program.parseAsync();
} catch (error) {
  console.error(`lotto: ${messageOf(error)}`);
  process.exit(1);
}
