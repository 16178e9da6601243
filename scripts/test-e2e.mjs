import { node } from './lib/run.mjs';
import { buildIfNeeded } from './lib/web-app.mjs';

process.env.OFFLINE = '1';
await buildIfNeeded();
await node(['node_modules/@playwright/test/cli.js', 'test', '-c', 'e2e', ...process.argv.slice(2)]);
