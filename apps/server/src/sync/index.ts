import {
  cursorSchema,
  type PullReply,
  type PushRequest,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
} from '@lotto/core/records';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Context } from '../context.ts';
import { perSession, userIdOf } from '../http/index.ts';
import { readSettings } from '../settings.ts';
import { createPull } from './pull.ts';
import { push } from './push.ts';

const SETTINGS = Joi.object<{ SYNC_MEGABYTES_PER_ACCOUNT: number }>({
  SYNC_MEGABYTES_PER_ACCOUNT: Joi.number().positive().default(100),
});

export async function sync(app: FastifyInstance, { env, db, clock }: Context): Promise<void> {
  const maxAccountSize = readSettings(env, SETTINGS).SYNC_MEGABYTES_PER_ACCOUNT * 1e6;
  const pull = createPull(db);

  app.get<{ Querystring: { cursor?: string } }>(
    '/v1/sync',
    {
      config: { access: 'user', rateLimit: perSession(600) },
      schema: {
        summary: "One page of the player's records that changed since a cursor",
        querystring: Joi.object({ cursor: cursorSchema }),
        response: { 200: pullReplySchema },
      },
    },
    async (request): Promise<PullReply> => {
      const page = await pull(userIdOf(request), request.query.cursor);
      return { ...page, now: clock.now().getTime() };
    },
  );

  app.post<{ Body: PushRequest }>(
    '/v1/sync',
    {
      config: { access: 'user', rateLimit: perSession(600) },
      schema: {
        summary: "Store a batch of the player's writes, with an answer for each",
        body: pushRequestSchema,
        response: { 200: pushReplySchema },
      },
    },
    (request) =>
      push(db, request.body, { userId: userIdOf(request), now: clock.now().getTime(), maxAccountSize }),
  );
}
