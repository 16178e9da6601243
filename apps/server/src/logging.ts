import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogDestination {
  write(line: string): void;
}

type LoggedError = { type: string; message: string; stack: string; code?: unknown };

/** The SQLSTATE or system code of an error, also when drizzle has wrapped it. */
export function errorCode(error: unknown): string | undefined {
  const source = error instanceof DrizzleQueryError ? error.cause : error;
  const code = (source as { code?: unknown } | undefined)?.code;
  return typeof code === 'string' ? code : undefined;
}

/** Errors carry requests, rows and query parameters in their fields, so only these few are kept. */
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: 'Not an Error', stack: '' };
  const message = error instanceof DrizzleQueryError ? `Failed query: ${error.query}` : error.message;
  const frames = (error.stack ?? '').replace(error.message, '').split('\n').slice(1);
  return { type: error.name, code: errorCode(error), message, stack: frames.join('\n') };
}

/** Requests are logged by route pattern: never an address, a header, a query or a body. */
export function loggerOptions(
  level: string,
  stream: LogDestination = process.stderr,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    base: undefined,
    serializers: {
      err: describeError,
      req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions?.url }),
    },
  };
}
