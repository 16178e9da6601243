import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { errorCode } from '../logging.ts';

/** A refusal that the client is told about. The app words it from `code`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

const CODE_OF_STATUS: Record<number, string> = {
  404: 'notFound',
  413: 'tooLarge',
  415: 'unsupportedType',
};

// SQLSTATE classes and system codes.
const STORAGE_FULL = /^(53100|ENOSPC)$/;
const DATABASE_AWAY = /^(08|53|57P|E[A-Z]{5,})/;
const UNSTORABLE_TEXT = /^(22021|22P05)$/;

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode < 500) {
    return new ApiError(statusCode, CODE_OF_STATUS[statusCode] ?? 'invalidRequest', error.message);
  }
  const code = errorCode(error);
  if (UNSTORABLE_TEXT.test(code ?? '')) {
    return new ApiError(400, 'invalidRequest', 'The text holds a character that cannot be stored.');
  }
  if (STORAGE_FULL.test(code ?? '')) {
    return new ApiError(503, 'storageFull', 'The server is out of disk space. Nothing was saved.', 60);
  }
  // pg reports a dropped connection with no code.
  if (code ? DATABASE_AWAY.test(code) : error instanceof DrizzleQueryError) {
    return new ApiError(503, 'unavailable', 'The server cannot reach its database. Try again shortly.', 5);
  }
  return new ApiError(500, 'internal', 'Something went wrong on the server.');
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, retryAfterSeconds } = toApiError(error);
  if (statusCode >= 500 && !(error instanceof ApiError)) {
    request.log.error({ err: error, req: request }, 'A request failed');
  }
  if (retryAfterSeconds !== undefined) reply.header('retry-after', Math.ceil(retryAfterSeconds));
  if (statusCode === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(statusCode).type('application/json').send({ error: { code, message } });
}
