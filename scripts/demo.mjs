import { typescript } from './lib/run.mjs';
import { buildIfNeeded } from './lib/web-app.mjs';

await buildIfNeeded();
console.log('> Starting the demo');
await typescript(['apps/server/demo/main.ts', ...process.argv.slice(2)]);
