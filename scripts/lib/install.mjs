import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { npm, ROOT, step } from './run.mjs';

const readJson = (/** @type {string} */ path) => JSON.parse(readFileSync(path, 'utf8'));

/** @returns {boolean} */
function matchesLockfile() {
  // npm writes this file last, so an interrupted install has none.
  if (!existsSync(join(ROOT, 'node_modules', '.package-lock.json'))) return false;
  return Object.entries(readJson(join(ROOT, 'package-lock.json')).packages).every(([folder, locked]) => {
    if (!folder.includes('node_modules/')) return true;
    const manifest = join(ROOT, folder, 'package.json');
    if (!existsSync(manifest)) return Boolean(locked.optional);
    return locked.link || readJson(manifest).version.replace(/^v/, '') === locked.version;
  });
}

/** @returns {Promise<void>} */
export async function installIfNeeded() {
  if (matchesLockfile()) return;
  await step('Installing dependencies (a minute or two, the first time only)', () =>
    npm(['ci', '--include=dev', '--no-audit', '--no-fund'], {
      // onnxruntime-node ships its CPU build; its install script would fetch GPU libraries too.
      env: { ONNXRUNTIME_NODE_INSTALL: 'skip' },
    }),
  );
}
