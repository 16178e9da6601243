import { gzipSync } from 'node:zlib';
import { digestOf } from '@lotto/feeds/store';
import type { FastifyReply, FastifyRequest } from 'fastify';

const SMALLEST_WORTH_COMPRESSING = 512;

/** A reply serialised, compressed and tagged once, however many devices ask for it. */
export interface PreparedReply {
  json: string;
  gzipped?: Buffer;
  etag: string;
  cacheControl: string;
}

export function prepareReply(body: object, cacheControl: string): PreparedReply {
  const json = JSON.stringify(body);
  const gzipped = json.length >= SMALLEST_WORTH_COMPRESSING ? gzipSync(json) : undefined;
  return { json, gzipped, etag: `W/"${digestOf(json)}"`, cacheControl };
}

export function sendPrepared(
  request: FastifyRequest,
  reply: FastifyReply,
  prepared: PreparedReply,
): FastifyReply {
  const { json, gzipped, etag, cacheControl } = prepared;
  reply.header('etag', etag).header('cache-control', cacheControl);
  if (gzipped) reply.header('vary', [reply.getHeader('vary'), 'accept-encoding'].filter(Boolean).join(', '));
  if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
  const compress = gzipped && request.headers['accept-encoding']?.includes('gzip');
  if (compress) reply.header('content-encoding', 'gzip');
  return reply.type('application/json; charset=utf-8').send(compress ? gzipped : json);
}
