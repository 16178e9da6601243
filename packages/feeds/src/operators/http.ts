import { setTimeout as sleep } from 'node:timers/promises';
import ky from 'ky';
import { combine, FormatError, type Published } from '../parse/findings.ts';
import { MAX_FILE_BYTES, parseFile } from '../parse/index.ts';
import type { Get, Request } from './operator.ts';

export interface Connection {
  origin: string;
  headers: Record<string, string>;
  /** The least time between two requests. */
  pauseMs: number;
  timeoutMs: number;
}

/** The operator could not be reached, or answered with an error. */
export class FetchError extends Error {
  readonly status?: number;
  readonly retryAfterSeconds?: number;

  constructor(message: string, response?: Response) {
    super(message);
    this.status = response?.status;
    this.retryAfterSeconds = Number(response?.headers.get('retry-after')) || undefined;
  }
}

async function bodyOf(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    chunks.push(chunk);
    size += chunk.length;
    if (size > MAX_FILE_BYTES) break;
  }
  return Buffer.concat(chunks);
}

/** Follows redirects within the site alone: others could take the client id elsewhere, or leave loopback. */
async function send(url: URL, connection: Connection, signal: AbortSignal, hopsLeft = 3): Promise<Response> {
  const response = await ky(url, {
    headers: connection.headers,
    signal,
    timeout: false,
    // The schedule retries, with longer waits than a request should hold.
    retry: 0,
    throwHttpErrors: false,
    redirect: 'manual',
  });
  const location = response.ok ? null : response.headers.get('location');
  const next = location ? new URL(location, url) : undefined;
  if (next?.origin !== url.origin || hopsLeft === 0) return response;
  await response.body?.cancel();
  return send(next, connection, signal, hopsLeft - 1);
}

async function download(
  url: URL,
  request: Request,
  connection: Connection,
  stop?: AbortSignal,
): Promise<Buffer | undefined> {
  // ky's own time-out ends when the headers arrive, and a body can stall too.
  const deadline = AbortSignal.timeout(connection.timeoutMs * (request.isDownload ? 4 : 1));
  try {
    const response = await send(url, connection, stop ? AbortSignal.any([stop, deadline]) : deadline);
    const hasNothing = request.nothingOn?.includes(response.status);
    if (response.ok && !hasNothing) return await bodyOf(response);
    await response.body?.cancel();
    if (hasNothing) return undefined;
    throw new FetchError(`${url.pathname} answered HTTP ${response.status}`, response);
  } catch (error) {
    if (error instanceof FetchError) throw error;
    const cause = deadline.aborted ? 'timed out' : `could not be fetched (${causeOf(error)})`;
    throw new FetchError(`${url.pathname} ${cause}`);
  }
}

function causeOf(error: unknown): string {
  const { message, cause } = error as Error & { cause?: { code?: string } };
  return cause?.code ?? message;
}

/** For one round of work: requests go one at a time, and a path is fetched at most once. */
export function createGet(connection: Connection, stop?: AbortSignal): Get {
  const replies = new Map<string, Promise<Published>>();

  async function read(path: string, request: Request): Promise<Published> {
    if (replies.size > 0) await sleep(connection.pauseMs);
    const url = new URL(path, connection.origin.replace(/\/?$/, '/'));
    const bytes = await download(url, request, connection, stop);
    if (!bytes) return combine([]);
    return parseFile(bytes, request.game).catch((error: Error) => {
      throw error instanceof FormatError ? new FormatError(`${url.pathname}: ${error.message}`) : error;
    });
  }

  return (path, request = {}) => {
    const reply = replies.get(path) ?? read(path, request);
    replies.set(path, reply);
    return reply;
  };
}
