import { type Draw, isAddOnCode, isMainGameCode, type JackpotNotice, validateDraw } from '@lotto/core';
import { type DrawChanges, noticeSchema, type SlicePage, type SliceSummary } from '@lotto/core/draw-feed';
import Joi from 'joi';
import { api } from '@/data';

export interface FeedClient {
  changes(cursor: string | undefined): Promise<DrawChanges>;
  slice(slice: SliceSummary): Promise<SlicePage>;
}

const changesSchema = Joi.object<DrawChanges>({
  cursor: Joi.string().required(),
  draws: Joi.array().required(),
  notices: Joi.array(),
  slices: Joi.array().items(
    Joi.object({
      gameCode: Joi.string().required(),
      firstYear: Joi.number().integer().required(),
      digest: Joi.string().required(),
    }),
  ),
});

const pageSchema = Joi.object<SlicePage>({ digest: Joi.string().required(), draws: Joi.array().required() });

/** A newer server may know games or rules that this build does not. Those items are left out, and the rest load. */
export const feedClient: FeedClient = {
  async changes(cursor) {
    const reply = await api.json('draws', changesSchema, { query: { cursor }, session: 'none' });
    return {
      cursor: reply.cursor,
      draws: validDraws(reply.draws),
      notices: reply.notices?.flatMap(validNotice),
      slices: reply.slices?.filter(({ gameCode }) => isMainGameCode(gameCode) || isAddOnCode(gameCode)),
    };
  },

  async slice({ gameCode, firstYear, digest }) {
    const page = await api.json(`draws/${gameCode}/${firstYear}`, pageSchema, {
      query: { digest },
      session: 'none',
    });
    return { digest: page.digest, draws: validDraws(page.draws) };
  },
};

function validDraws(items: unknown[]): Draw[] {
  return items.flatMap((item) => validateDraw(item).draw ?? []);
}

function validNotice(item: unknown): JackpotNotice[] {
  const { value, error } = noticeSchema.required().validate(item);
  return error ? [] : [value];
}
