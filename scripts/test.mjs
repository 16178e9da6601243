import { installIfNeeded } from './lib/install.mjs';
import { npm } from './lib/run.mjs';
import { buildSnapshot } from './lib/snapshot.mjs';

process.env.OFFLINE = '1';
await installIfNeeded();
await buildSnapshot();
await npm(['run', 'test', '--workspaces', '--if-present']);
