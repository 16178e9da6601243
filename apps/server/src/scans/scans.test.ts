import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/server.ts';
import { scans } from './index.ts';

const PHOTO = readFileSync(new URL('../../../mobile/assets/sample-ticket.jpg', import.meta.url));
let server;
let headers;

beforeAll(async () => {
  server = await startTestServer({ features: [scans] });
  headers = { ...(await server.anonymous()).headers, 'content-type': 'image/jpeg' };
}, 120_000);
afterAll(() => server.close());

const upload = (payload) => server.app.inject({ method: 'POST', url: '/v1/scans', headers, payload });

test('bad uploads are named, and the next photo is read', async () => {
  expect((await upload(Buffer.from('hello'))).json().unreadable.cause).toBe('notAnImage');
  expect((await upload(PHOTO.subarray(0, 300))).json().unreadable.cause).toBe('corrupt');
  expect((await upload(Buffer.alloc(41 * 1024 * 1024))).statusCode).toBe(413);
  expect((await upload(PHOTO)).json()).toMatchObject({
    status: 'ready',
    tickets: [{ gameCode: 'LMAX', firstDrawDate: '2026-06-02' }],
  });
}, 120_000);
