// The scripts run before anything is installed, so they are plain JavaScript on Node's own modules.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const APP = join(ROOT, 'apps', 'mobile');
export const EXPO_CLI = join(ROOT, 'node_modules', 'expo', 'bin', 'cli');

/** @typedef {{ cwd?: string, env?: Record<string, string> }} RunOptions */

/**
 * Runs Node and waits for it. If it fails, this script ends with the same status.
 * @param {string[]} args
 * @param {RunOptions} [options]
 * @returns {Promise<void>}
 */
export async function node(args, { cwd = ROOT, env } = {}) {
  const child = spawn(process.execPath, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
  // Windows gives Ctrl-C to the child too, and there kill() would end it without draining.
  const passOn = (/** @type {NodeJS.Signals} */ signal) => process.platform === 'win32' || child.kill(signal);
  process.on('SIGINT', passOn).on('SIGTERM', passOn);
  // npm starts scripts through a shell, which dies of a signal without passing it on.
  const parent = process.ppid;
  const orphanWatch = setInterval(() => process.ppid === parent || passOn('SIGTERM'), 500);
  const [status] = await once(child, 'exit');
  clearInterval(orphanWatch);
  process.off('SIGINT', passOn).off('SIGTERM', passOn);
  if (status !== 0) process.exit(status ?? 1);
}

/**
 * @param {string[]} args A TypeScript file and its arguments.
 * @param {RunOptions} [options]
 * @returns {Promise<void>}
 */
export function typescript(args, options) {
  return node(['--import', 'tsx', ...args], options);
}

/**
 * Runs the npm that started this script, which needs no shell on any system.
 * @param {string[]} args
 * @param {RunOptions} [options]
 * @returns {Promise<void>}
 */
export function npm(args, options) {
  const { npm_execpath: cli } = process.env;
  if (!cli) throw new Error('Start this script with npm, as in "npm start".');
  return node([cli, ...args], options);
}

/**
 * @param {string} title
 * @param {() => Promise<unknown>} work
 * @returns {Promise<void>}
 */
export async function step(title, work) {
  const started = Date.now();
  console.log(`> ${title}`);
  await work();
  console.log(`  done in ${((Date.now() - started) / 1000).toFixed(1)} s`);
}
