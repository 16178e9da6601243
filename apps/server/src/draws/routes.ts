import { GAME_CODES } from '@lotto/core';
import type { Slice } from '@lotto/core/draw-feed';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { ChangeFeed } from './change-feed.ts';
import { sendPrepared } from './prepared-reply.ts';

const gameCode = Joi.string().valid(...GAME_CODES);
const keyedByDraw = Joi.array().items(Joi.object({ gameCode, date: Joi.string() }).unknown());
const digest = Joi.string().hex().max(64);
const slice = { gameCode, firstYear: Joi.number().integer().min(1980).max(2999) };

export function addRoutes(app: FastifyInstance, feed: ChangeFeed): void {
  app.get<{ Querystring: { cursor?: string } }>(
    '/v1/draws',
    {
      config: { access: 'public' },
      compress: false,
      schema: {
        summary: 'Draws and jackpot notices changed since a cursor, or else the slices to compare',
        querystring: Joi.object({ cursor: Joi.string().allow('').max(64) }),
        response: {
          200: Joi.object({
            cursor: Joi.string().required(),
            draws: keyedByDraw.required(),
            notices: keyedByDraw,
            slices: Joi.array().items(Joi.object({ ...slice, digest })),
          }),
        },
      },
    },
    async (request, reply) => sendPrepared(request, reply, await feed.changesSince(request.query.cursor)),
  );

  app.get<{ Params: Slice; Querystring: { digest: string } }>(
    '/v1/draws/:gameCode/:firstYear',
    {
      config: { access: 'public' },
      compress: false,
      schema: {
        summary: 'One slice of a game’s draws, oldest first',
        params: Joi.object(slice),
        querystring: Joi.object({ digest: digest.default('') }),
        response: { 200: Joi.object({ digest: digest.required(), draws: keyedByDraw.required() }) },
      },
    },
    async (request, reply) =>
      sendPrepared(request, reply, await feed.slice({ ...request.params, ...request.query })),
  );
}
