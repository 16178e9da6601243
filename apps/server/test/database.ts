import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { connectPglite } from '../src/database/embedded.ts';

const CACHE = fileURLToPath(new URL('../../../node_modules/.cache/lotto', import.meta.url));
const TEMPLATE = `${CACHE}/empty-pglite.tar`;

/** Loading a dump of an empty database is several times quicker than making one. */
export async function openMemoryDatabase() {
  if (!existsSync(TEMPLATE)) {
    const empty = await PGlite.create();
    const draft = `${TEMPLATE}.${randomUUID()}`;
    await mkdir(CACHE, { recursive: true });
    await writeFile(draft, Buffer.from(await (await empty.dumpDataDir('none')).arrayBuffer()));
    await rename(draft, TEMPLATE);
    await empty.close();
  }
  return connectPglite(await PGlite.create({ loadDataDir: new Blob([await readFile(TEMPLATE)]) }));
}

/** Makes an empty database on the PostgreSQL server in TEST_DATABASE_URL. */
export async function createPostgresDatabase(serverUrl = process.env.TEST_DATABASE_URL as string) {
  const name = `lotto_test_${randomUUID().replaceAll('-', '')}`;
  async function administer(statement: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  await administer(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
