import {
  addDays,
  addOnsOf,
  type Day,
  type Draw,
  type DrawKey,
  drawDaysBetween,
  easternDay,
  isClaimExpired,
  isDrawHeld,
  type JackpotNotice,
  type MainGameCode,
  nextDrawDay,
  previousDrawDay,
} from '@lotto/core';
import { type Connection, createGet } from '../operators/http.ts';
import type { Get, Operator } from '../operators/operator.ts';
import type { Published } from '../parse/findings.ts';
import { Lanes } from './lanes.ts';
import type { GameState, SourceState } from './state.ts';
import { HOUR, isDue, isSettled, MINUTE, WATCHED_DAYS } from './timetable.ts';

export interface ResultStore {
  draw(key: DrawKey): Promise<Draw | undefined>;
  notices(): Promise<JackpotNotice[]>;
  save(published: Published): Promise<unknown>;
}

export interface RoundOptions {
  operator: Operator;
  connection: Connection;
  store: ResultStore;
  now: Date;
  stop: AbortSignal;
  onError(message: string): void;
}

/** Draws asked for in one round: of each game after downtime, and of all games for the history. */
const CATCH_UP_BUDGET = 5;
const BACKFILL_BUDGET = 2;
/** Stored draws looked at in one round, for each game. */
const LOOK_BUDGET = 100;
/** A page that fails this often while others load is passed over. An outage gets about a day. */
const TRIES_PER_OLD_DRAW = { unreadable: 3, unreachable: 50 };

/** One turn of work on one operator, most urgent first. It updates `state` as it goes. */
export class Round {
  readonly #options: RoundOptions;
  readonly #state: SourceState;
  readonly #lanes: Lanes;
  readonly #get: Get;
  readonly #today: Day;
  #backfillsLeft = BACKFILL_BUDGET;
  #sawResults = false;

  constructor(state: SourceState, options: RoundOptions) {
    this.#options = options;
    this.#state = state;
    this.#lanes = new Lanes(state, options);
    this.#get = createGet(options.connection, options.stop);
    this.#today = easternDay(options.now);
  }

  async run(): Promise<void> {
    const { games } = this.#options.operator;
    for (const game of games) await this.#watch(game);
    await this.#readJackpots();
    for (const game of games) await this.#catchUp(game);
    if (await this.#download()) return;
    for (const game of games) await this.#backfill(game);
  }

  #gameState(game: MainGameCode): GameState {
    this.#state.games[game] ??= { askedAt: {}, history: {} };
    return this.#state.games[game];
  }

  /** Whether the store has all that this operator could add: the draw, its prizes and the region's add-on. */
  async #isSettled(gameCode: MainGameCode, date: Day): Promise<boolean> {
    const { store, operator, now } = this.#options;
    const draw = await store.draw({ gameCode, date });
    if (isClaimExpired(date, now)) return Boolean(draw?.numbers?.length);
    if (!isSettled(draw) || !draw?.prizes) return false;
    for (const addOn of addOnsOf(operator.region, gameCode)) {
      // Twist has no draw of its own to wait for.
      if (addOn !== 'TWIST' && !isSettled(await store.draw({ gameCode: addOn, date }))) return false;
    }
    return true;
  }

  /** Keeps only the day asked for: the other draws of a listing have turns of their own. */
  async #fetchDraw(game: MainGameCode, date: Day): Promise<Published> {
    const reply = await this.#options.operator.fetchDraw(this.#get, game, date, this.#today);
    return { ...reply, draws: reply.draws.filter((draw) => draw.date === date) };
  }

  async #watch(game: MainGameCode): Promise<void> {
    const { now } = this.#options;
    const state = this.#gameState(game);
    const firstWatched = addDays(this.#today, -WATCHED_DAYS);
    state.askedAt = Object.fromEntries(Object.entries(state.askedAt).filter(([day]) => day >= firstWatched));
    state.swept ??= { from: firstWatched, to: addDays(firstWatched, -1) };

    for (const date of drawDaysBetween(game, firstWatched, this.#today).reverse()) {
      if (!isDrawHeld(date, now)) continue;
      const askedAt = state.askedAt[date];
      if (!isDue(date, false, askedAt, now) && !isDue(date, true, askedAt, now)) continue;
      if (!isDue(date, await this.#isSettled(game, date), askedAt, now)) continue;
      const outcome = await this.#lanes.attempt(state, () => this.#fetchDraw(game, date));
      if (outcome === 'unreachable') return;
      state.askedAt[date] = now.toISOString();
      this.#sawResults = true;
    }
  }

  /** The next jackpot is announced soon after a draw, and revised as sales come in. */
  async #readJackpots(): Promise<void> {
    const { operator, now } = this.#options;
    const lane = this.#state.jackpots;
    const sinceRead = now.getTime() - Date.parse(lane.lastSuccessAt ?? '1970');
    if (sinceRead < (this.#sawResults ? 15 * MINUTE : 3 * HOUR)) return;
    for (const [path, game] of operator.jackpots) {
      const read = async (): Promise<Published> => ({ ...(await this.#get(path, { game })), draws: [] });
      if ((await this.#lanes.attempt(lane, read)) !== 'read') return;
    }
  }

  /** Whether the sweep may move past this draw. */
  async #sweep(game: MainGameCode, date: Day): Promise<boolean> {
    const { history } = this.#gameState(game);
    const outcome = await this.#lanes.attempt(history, () => this.#fetchDraw(game, date));
    if (outcome === 'read') return true;
    if ((history.failures ?? 0) < TRIES_PER_OLD_DRAW[outcome]) return false;
    history.failures = 0;
    return true;
  }

  /** Covers the draws that left the watched days, which after downtime were never watched. */
  async #catchUp(game: MainGameCode): Promise<void> {
    const { swept, failures } = this.#gameState(game);
    let budget = CATCH_UP_BUDGET;
    while (swept && !failures && budget > 0) {
      const date = nextDrawDay(game, swept.to);
      if (date >= addDays(this.#today, -WATCHED_DAYS)) return;
      if (!(await this.#isSettled(game, date))) {
        if (!(await this.#sweep(game, date))) return;
        budget -= 1;
      }
      swept.to = date;
    }
  }

  /** One file a round. They come before the backfill, as each spares it thousands of requests. */
  async #download(): Promise<boolean> {
    for (const [path] of this.#options.operator.downloads ?? []) {
      this.#state.downloads[path] ??= {};
      const lane = this.#state.downloads[path];
      if (lane.lastSuccessAt) continue;
      const outcome = await this.#lanes.attempt(lane, () => this.#get(path, { isDownload: true }), 24 * HOUR);
      if (outcome === 'read') return true;
    }
    return false;
  }

  async #backfill(game: MainGameCode): Promise<void> {
    const { operator, now } = this.#options;
    const { swept, failures } = this.#gameState(game);
    // While today's pages fail, old ones would too, and be passed over.
    if (!swept || failures) return;
    const isDeep = operator.deepHistory?.includes(game);
    for (let looks = 0; looks < LOOK_BUDGET && this.#backfillsLeft > 0; looks += 1) {
      const date = previousDrawDay(game, swept.from);
      if (!date || (!isDeep && isClaimExpired(date, now))) return;
      if (!(await this.#isSettled(game, date))) {
        if (!(await this.#sweep(game, date))) return;
        this.#backfillsLeft -= 1;
      }
      swept.from = date;
    }
  }
}
