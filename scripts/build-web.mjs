import { buildIfNeeded } from './lib/web-app.mjs';

await buildIfNeeded();
