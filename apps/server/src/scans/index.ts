import { easternDay, REGIONS, type Reading, type Region } from '@lotto/core';
import { createReader, MAX_PHOTO_BYTES, ReaderBusyError } from '@lotto/reader';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Context } from '../context.ts';
import { ApiError, perSession } from '../http/index.ts';
import { createSecondReader } from '../second-reading/index.ts';
import { readSettings } from '../settings.ts';
import { SCAN_SETTINGS } from './settings.ts';

interface ScanRequest {
  Querystring: { region?: Region; outsideModel: boolean };
  Body: Buffer | undefined;
}

const BUSY_RETRY_SECONDS = 5;

const busy = (): ApiError =>
  new ApiError(503, 'readerBusy', 'Too many photos are waiting. Try again shortly.', BUSY_RETRY_SECONDS);

const READING = Joi.object({
  status: Joi.string().valid('ready', 'needsReview', 'notATicket', 'unreadable').required(),
  tickets: Joi.array().items(Joi.object()).required(),
  confidence: Joi.number().min(0).max(1).required(),
  doubts: Joi.array().items(Joi.object()).required(),
  engine: Joi.string().valid('embedded', 'model').required(),
}).unknown();

/** Whoever holds a ticket's barcode can claim it, so neither the photo nor its reading is stored or logged. */
export async function scans(app: FastifyInstance, context: Context): Promise<void> {
  const settings = readSettings(context.env, SCAN_SETTINGS);
  const reader = createReader({ workers: settings.READER_WORKERS, maxWaiting: settings.READER_QUEUE });
  const reread = createSecondReader(context);
  app.addHook('onClose', () => reader.close());

  // The bytes say what a file is; clients' content types are often wrong.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post<ScanRequest>(
    '/v1/scans',
    {
      config: { access: 'session', rateLimit: perSession(settings.SCANS_PER_MINUTE) },
      bodyLimit: MAX_PHOTO_BYTES,
      schema: {
        summary: 'Read the ticket in a photo, sent as the raw request body',
        querystring: Joi.object({
          region: Joi.string().valid(...REGIONS),
          outsideModel: Joi.boolean().default(false),
        }),
        response: { 200: READING },
      },
      // Refused before the upload is taken into memory.
      onRequest: async () => {
        if (reader.isFull()) throw busy();
      },
    },
    async ({ body = Buffer.alloc(0), query }): Promise<Reading> => {
      const options = { region: query.region, today: easternDay(context.clock.now()) };
      const reading = await reader.read(body, options).catch((error: unknown) => {
        throw error instanceof ReaderBusyError ? busy() : error;
      });
      return reread(body, reading, { allowOutsideModel: query.outsideModel });
    },
  );
}
