import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  type Draw,
  drawDaysBetween,
  easternDay,
  firstDrawDay,
  type JackpotNotice,
  type Region,
} from '@lotto/core';
import { ALL_OPERATORS } from '../operators/sources.ts';
import { alc } from './alc.ts';
import { bclc } from './bclc.ts';
import { lotoQuebec } from './loto-quebec.ts';
import { olg } from './olg.ts';
import type { Board, Site } from './site.ts';
import { wclc } from './wclc.ts';

const SITES: Record<Region, Site> = { BC: bclc, WEST: wclc, ON: olg, QC: lotoQuebec, ATL: alc };
const CLIENT_ID = 'loopback';

/** Answers in the site's place. It may leave the request hanging, or return false to let the site answer. */
export type Fault = (response: ServerResponse, url: URL) => unknown;

export interface LoopbackOperators {
  /** The settings that point a server at these operators. */
  env: Record<string, string>;
  requests: { region: Region; path: string; headers: IncomingHttpHeaders }[];
  /** Posts draws, whole or in part, in place of what was posted for them. By default every operator does. */
  post(draws: Draw[], regions?: Region[]): void;
  announce(notice: JackpotNotice): void;
  /** Without a fault, the site is mended. */
  setFault(region: Region, fault?: Fault): void;
  close(): Promise<void>;
}

function boardOf(draws: Map<string, Draw>, notices: Map<string, JackpotNotice>, now: Date): Board {
  return {
    draw: (gameCode, date) => draws.get(`${gameCode} ${date}`),
    draws: (gameCode) =>
      [...draws.values()]
        .filter((draw) => draw.gameCode === gameCode)
        .sort((a, b) => b.date.localeCompare(a.date)),
    notice: (gameCode) => notices.get(gameCode),
    today: easternDay(now),
  };
}

function numbered(draw: Draw): Draw {
  const { gameCode, date } = draw;
  return {
    ...draw,
    drawNumber: draw.drawNumber ?? drawDaysBetween(gameCode, firstDrawDay(gameCode), date).length,
  };
}

/**
 * Stand-ins for the five operators, for tests and the demo. They serve what is posted in the formats that
 * the parsers expect, so they show how the importer behaves and not that those formats are right.
 */
export async function startOperators(now: () => Date = () => new Date()): Promise<LoopbackOperators> {
  const env: Record<string, string> = { OLG_CLIENT_ID: CLIENT_ID };
  const requests: LoopbackOperators['requests'] = [];
  const posted = new Map<Region, Map<string, Draw>>();
  const notices = new Map<string, JackpotNotice>();
  const faults = new Map<Region, Fault | undefined>();
  const servers: Server[] = [];

  for (const { region, originSetting } of ALL_OPERATORS) {
    const draws = new Map<string, Draw>();
    posted.set(region, draws);
    const server = createServer(({ url: path = '/', headers }, response) => {
      requests.push({ region, path, headers });
      const url = new URL(path, 'http://127.0.0.1');
      const fault = faults.get(region);
      if (fault && fault(response, url) !== false) return;
      const isRefused = path.startsWith('/feeds/') && headers['x-client-id'] !== CLIENT_ID;
      const answer = isRefused ? 401 : SITES[region](url, boardOf(draws, notices, now()));
      if (typeof answer === 'number') response.writeHead(answer).end();
      else response.end(answer);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    env[originSetting] = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    servers.push(server);
  }

  return {
    env,
    requests,
    post(draws, regions = [...posted.keys()]) {
      for (const draw of draws.map(numbered)) {
        for (const region of regions) posted.get(region)?.set(`${draw.gameCode} ${draw.date}`, draw);
      }
    },
    announce: (notice) => void notices.set(notice.gameCode, notice),
    setFault: (region, fault) => void faults.set(region, fault),
    async close() {
      const closed = servers.map((server) => once(server.close(), 'close'));
      for (const server of servers) server.closeAllConnections();
      await Promise.all(closed);
    },
  };
}
