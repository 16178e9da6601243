import { areResultsDue } from '@lotto/core';
import Joi from 'joi';
import { asProblem, combine, type Published } from '../parse/findings.ts';
import { createGet, FetchError } from './http.ts';
import { SOURCE_SETTINGS, sourcesFor } from './sources.ts';

/**
 * The operators' whole-history downloads, for the app's snapshot. A download that fails is listed among
 * the problems, and under OFFLINE nothing is fetched.
 */
export async function fetchHistory({ env }: { env: Record<string, string | undefined> }): Promise<Published> {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const settings = Joi.attempt(Object.fromEntries(given), SOURCE_SETTINGS, { stripUnknown: true });
  // Last night's rows may be only partly posted.
  const now = new Date();
  const parts: Published[] = [];
  for (const { operator, connection } of sourcesFor(settings)) {
    if (!connection) continue;
    const get = createGet(connection);
    for (const [path] of operator.downloads ?? []) {
      try {
        const published = await get(path, { isDownload: true });
        parts.push({ ...published, draws: published.draws.filter(({ date }) => areResultsDue(date, now)) });
      } catch (error) {
        parts.push(asProblem(error as Error));
        // With no network, a build should wait for one time-out and not for each.
        if (error instanceof FetchError && error.status === undefined) break;
      }
    }
  }
  return combine(parts);
}
