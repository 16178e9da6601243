import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { installIfNeeded } from './install.mjs';
import { APP, EXPO_CLI, node, ROOT, step } from './run.mjs';
import { buildSnapshot } from './snapshot.mjs';

const DIST = join(APP, 'dist');
const DRAFT = join(APP, '.cache', 'web');
const STAMP = '.build-stamp';
const LOTTIE_WASM = 'dotlottie-player.wasm';
const NOT_A_SOURCE =
  /^(\.(?!env).*|node_modules|dist|ios|android|test|fixtures|.*\.test\.tsx?|expo-env\.d\.ts)$/;
const COMPRESSIBLE = /\.(js|css|html|json|jsonl|bin|wasm|ttf)$/;

/**
 * @param {string} folder
 * @param {RegExp} [skip] Names to leave out.
 * @returns {string[]}
 */
function filesIn(folder, skip) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skip?.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path, skip) : [path];
    });
}

/** @returns {string} A digest of all that the web build is made from. */
function digestSources() {
  const sources = [APP, join(ROOT, 'packages', 'core', 'src')].flatMap((folder) =>
    filesIn(folder, NOT_A_SOURCE),
  );
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const digest = createHash('sha256').update(JSON.stringify(settings.sort()));
  for (const file of [join(ROOT, 'package-lock.json'), ...sources.sort()]) {
    digest.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return digest.digest('hex');
}

/**
 * The server sends these copies as they are, rather than compress on each request.
 * @param {string} file
 * @returns {Promise<void>}
 */
async function writeCompressedCopies(file) {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 7 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

/**
 * @param {string} digest
 * @returns {Promise<void>}
 */
async function exportWebApp(digest) {
  await node([EXPO_CLI, 'export', '--platform', 'web', '--output-dir', DRAFT], {
    cwd: APP,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  await Promise.all(
    filesIn(DRAFT)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(writeCompressedCopies),
  );
  await writeFile(join(DRAFT, STAMP), digest);
  await rm(DIST, { recursive: true, force: true });
  await rename(DRAFT, DIST);
}

/** @returns {Promise<void>} Installs, and builds the snapshot and the web app, as far as each is out of date. */
export async function buildIfNeeded() {
  await installIfNeeded();
  await buildSnapshot();
  // Lottie would otherwise fetch its player from a public CDN.
  await cp(
    join(ROOT, 'node_modules/@lottiefiles/dotlottie-web/dist', LOTTIE_WASM),
    join(APP, 'public', LOTTIE_WASM),
  );

  const digest = digestSources();
  const stamp = join(DIST, STAMP);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) console.log('> The web app is up to date');
  else await step('Building the web app (about a minute the first time)', () => exportWebApp(digest));
}
