import { drawDaysBetween, GAME_CODES } from '@lotto/core';
import { startOperators } from '../src/loopback/index.ts';
import { sourcesFor } from '../src/operators/index.ts';
import { newSourceState, Round } from '../src/polling/index.ts';
import { reconcile } from '../src/reconcile/index.ts';
import { madeUpDraw } from './made-up-draws.ts';

export const everyDraw = (from: string, to: string, games = GAME_CODES) =>
  games.flatMap((game) => drawDaysBetween(game, from, to).map((date) => madeUpDraw(game, date)));

/** The real clients and schedule against loopback operators, with draws kept in memory. */
export async function startImporter(start: string, settings = {}) {
  let now = new Date(start);
  const operators = await startOperators(() => now);
  const sources = sourcesFor({ OFFLINE: true, IMPORT_TIMEOUT_SECONDS: 30, ...operators.env, ...settings });
  const draws = new Map();
  const notices = new Map();
  const saved = new Map();
  const errors = [];
  const stored = (gameCode, date) => draws.get(`${gameCode} ${date}`);
  const store = {
    draw: async ({ gameCode, date }) => stored(gameCode, date),
    notices: async () => [...notices.values()],
    async save(published) {
      for (const draw of published.draws) {
        draws.set(`${draw.gameCode} ${draw.date}`, reconcile(stored(draw.gameCode, draw.date), draw).draw);
      }
      for (const notice of published.notices) {
        const key = `${notice.gameCode} ${notice.date}`;
        notices.set(key, { ...notices.get(key), ...notice });
      }
    },
  };
  // The state goes through JSON between rounds, as it does in the server.
  const stateOf = (region) => JSON.parse(saved.get(region) ?? JSON.stringify(newSourceState()));

  return {
    operators,
    draws,
    notices,
    errors,
    stored,
    stateOf,
    setTime(time) {
      now = new Date(time);
    },
    /** Moves the clock, runs a round of the regions' operators, and gives the paths that they were asked for. */
    async round(minutesLater, ...regions) {
      now = new Date(now.getTime() + minutesLater * 60_000);
      const before = operators.requests.length;
      for (const source of sources) {
        const { region } = source.operator;
        if (source.off || (regions.length > 0 && !regions.includes(region))) continue;
        const state = stateOf(region);
        const stop = new AbortController().signal;
        await new Round(state, { ...source, store, now, stop, onError: (error) => errors.push(error) }).run();
        saved.set(region, JSON.stringify(state));
      }
      return operators.requests.slice(before).map((request) => request.path);
    },
  };
}
