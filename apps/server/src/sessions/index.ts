import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { HOUR_MS } from '../clock.ts';
import type { Context } from '../context.ts';
import { perAddress, sessionOf } from '../http/index.ts';
import { readSettings } from '../settings.ts';
import { createSessionStore } from './store.ts';

const SETTINGS = Joi.object<{ SESSIONS_PER_HOUR: number }>({
  SESSIONS_PER_HOUR: Joi.number().integer().min(1).default(600),
});

export async function sessions(app: FastifyInstance, { env, db, clock, jobs }: Context): Promise<void> {
  const { SESSIONS_PER_HOUR } = readSettings(env, SETTINGS);
  const store = createSessionStore(db, clock);

  app.post(
    '/v1/sessions',
    {
      config: { access: 'public', rateLimit: perAddress(SESSIONS_PER_HOUR, HOUR_MS) },
      schema: {
        summary: 'Start an anonymous session',
        response: { 201: Joi.object({ token: Joi.string().required() }) },
      },
    },
    async (_request, reply) => {
      const { token } = await store.create();
      return reply.code(201).header('cache-control', 'no-store').send({ token });
    },
  );

  app.delete(
    '/v1/sessions/current',
    {
      config: { access: 'session' },
      schema: { summary: 'End this session (sign out)', response: { 204: { description: 'Ended' } } },
    },
    async (request, reply) => {
      await store.revoke(sessionOf(request).id);
      return reply.code(204).send();
    },
  );

  await jobs.define('purge-sessions', { cron: '17 4 * * *' }, () => store.purgeExpired());
}
