import { typescript } from './lib/run.mjs';
import { buildIfNeeded } from './lib/web-app.mjs';

await buildIfNeeded();
console.log('> Starting the server');
await typescript(['apps/server/src/cli/main.ts', 'serve', ...process.argv.slice(2)]);
