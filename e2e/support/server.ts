import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export interface ServerOptions {
  env?: Record<string, string>;
  /** Another entry point that prints its address, in place of `lotto serve`. */
  command?: string[];
}

export interface TestServer {
  url: string;
  dataDir: string;
  /** Starts as a copy of the starter draws. The server follows changes to it. */
  drawsDir: string;
  /** Replaces one file of `drawsDir`, such as `LMAX` or `jackpots`. */
  publish(name: string, rows: object[]): Promise<void>;
  stop(): Promise<void>;
}

/** Runs the real server in its own process, on its own folders and a free port. */
export async function launchServer({ env, command }: ServerOptions = {}): Promise<TestServer> {
  const home = await mkdtemp(join(tmpdir(), 'lotto-e2e-'));
  const dataDir = join(home, 'data');
  const drawsDir = join(home, 'draws');
  await mkdir(dataDir);
  await cp(join(ROOT, 'packages/feeds/starter'), drawsDir, { recursive: true });
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', ...(command ?? ['apps/server/src/cli/main.ts', 'serve'])],
    {
      cwd: ROOT,
      env: {
        ...process.env,
        OFFLINE: '1',
        PORT: '0',
        DATABASE_URL: '',
        ANTHROPIC_API_KEY: '',
        LOG_LEVEL: 'warn',
        DATA_DIR: dataDir,
        DRAWS_DIR: drawsDir,
        ...env,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    let printed = '';
    child.stdout.on('data', (chunk) => {
      printed += chunk;
      const address = /running at (http:\S+)\s/.exec(printed)?.[1];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`The server stopped before it was ready:\n${printed}`)));
  });
  return {
    url,
    dataDir,
    drawsDir,
    publish: (name, rows) =>
      writeFile(join(drawsDir, `${name}.jsonl`), rows.map((row) => `${JSON.stringify(row)}\n`).join('')),
    async stop() {
      child.kill('SIGKILL');
      await exited;
      await rm(home, { recursive: true, force: true });
    },
  };
}
