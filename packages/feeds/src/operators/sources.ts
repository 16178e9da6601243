import Joi from 'joi';
import { ALC } from './alc/client.ts';
import { BCLC } from './bclc/client.ts';
import type { Connection } from './http.ts';
import { LOTO_QUEBEC } from './loto-quebec/client.ts';
import { OLG } from './olg/client.ts';
import type { Operator, OriginSetting } from './operator.ts';
import { WCLC } from './wclc/client.ts';

export const ALL_OPERATORS: Operator[] = [BCLC, WCLC, OLG, LOTO_QUEBEC, ALC];

export interface SourceSettings extends Partial<Record<OriginSetting, string>> {
  OFFLINE: boolean;
  OLG_CLIENT_ID?: string;
  OLG_SITE_CODE?: string;
  IMPORT_CONTACT?: string;
  IMPORT_TIMEOUT_SECONDS: number;
}

const headerValue = Joi.string().pattern(/^[ -~]+$/);
const address = Joi.string().uri({ scheme: ['http', 'https'] });

export const SOURCE_SETTINGS = Joi.object<SourceSettings>({
  ...Object.fromEntries(ALL_OPERATORS.map(({ originSetting }) => [originSetting, address])),
  OFFLINE: Joi.boolean().truthy('1', 'yes', 'on').falsy('0', 'no', 'off').default(false),
  OLG_CLIENT_ID: headerValue,
  OLG_SITE_CODE: headerValue,
  IMPORT_CONTACT: headerValue,
  IMPORT_TIMEOUT_SECONDS: Joi.number().positive().max(120).default(15),
});

/** An operator with the way to reach it, or the reason why it is not asked. */
export type Source =
  | { operator: Operator; connection: Connection; off?: undefined }
  | { operator: Operator; connection?: undefined; off: string };

function isLoopback(origin: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(origin).hostname);
}

function headersFor(operator: Operator, settings: SourceSettings): Record<string, string> {
  const { IMPORT_CONTACT: contact, OLG_CLIENT_ID: id, OLG_SITE_CODE: site } = settings;
  return {
    'user-agent': `LotteryTicketChecker/0.1 (results importer${contact ? `; ${contact}` : ''})`,
    ...(operator === OLG && id && { 'x-client-id': id }),
    ...(operator === OLG && site && { 'x-site-code': site }),
  };
}

export function sourcesFor(settings: SourceSettings): Source[] {
  return ALL_OPERATORS.map((operator) => {
    const origin = settings[operator.originSetting] ?? operator.origin;
    if (operator === OLG && !settings.OLG_CLIENT_ID) return { operator, off: 'OLG_CLIENT_ID is not set' };
    if (settings.OFFLINE && !isLoopback(origin)) return { operator, off: 'OFFLINE is set' };
    const connection = {
      origin,
      headers: headersFor(operator, settings),
      pauseMs: isLoopback(origin) ? 0 : 1000,
      timeoutMs: Math.ceil(settings.IMPORT_TIMEOUT_SECONDS * 1000),
    };
    return { operator, connection };
  });
}
