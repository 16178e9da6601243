import { expect, test } from 'vitest';
import { createPostgresDatabase } from '../../test/database.ts';
import { bearer, startTestServer } from '../../test/server.ts';

test.skipIf(!process.env.TEST_DATABASE_URL)(
  'instances that start together on a new database share its sessions',
  async () => {
    const database = await createPostgresDatabase();
    const servers = await Promise.all(
      [1, 2, 3].map(() => startTestServer({ env: { DATABASE_URL: database.url } })),
    );
    const { token } = (await servers[0].app.inject({ method: 'POST', url: '/v1/sessions' })).json();
    const end = { method: 'DELETE', url: '/v1/sessions/current', headers: bearer(token) } as const;
    const statuses = [
      (await servers[1].app.inject(end)).statusCode,
      (await servers[2].app.inject(end)).statusCode,
    ];
    await Promise.all(servers.map((server) => server.close()));
    await database.drop();
    expect(statuses).toEqual([204, 401]);
  },
);
