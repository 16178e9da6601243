import Joi from 'joi';
import { isDay, isDrawDay } from '../calendar/index.ts';
import { type JackpotNotice, MAIN_GAME_CODES } from '../model/index.ts';

const count = Joi.number().integer().min(0).max(1000);

export const noticeSchema: Joi.ObjectSchema<JackpotNotice> = Joi.object<JackpotNotice, true>({
  gameCode: Joi.string()
    .valid(...MAIN_GAME_CODES)
    .required(),
  date: Joi.string().required(),
  jackpot: Joi.number().positive(),
  maxmillionsCount: count,
  maxplusCount: count,
  ballsRemaining: count,
})
  .custom((notice: JackpotNotice, helpers) =>
    isDay(notice.date) && isDrawDay(notice.gameCode, notice.date)
      ? notice
      : helpers.message({ custom: '"date" is not a draw day of this game' }),
  )
  .prefs({ stripUnknown: true });
