import Joi from 'joi';
import { type Draw, GAME_CODES } from '../model/index.ts';

const count = Joi.number().integer().min(0);
const dollars = Joi.number().min(0);
const numberList = Joi.array().items(Joi.number().integer()).max(20);
const sets = Joi.array().items(numberList).max(1000);
const text = Joi.string().max(200);

/** The shape of a draw, with no game's rules applied. */
export const drawSchema: Joi.ObjectSchema<Draw> = Joi.object<Omit<Draw, 'enteredByPlayer'>, true>({
  gameCode: Joi.string()
    .valid(...GAME_CODES)
    .required(),
  date: text.required(),
  drawNumber: count,
  numbers: numberList,
  bonus: Joi.number().integer(),
  digits: text,
  maxmillions: sets,
  maxplus: sets,
  unlabelledSets: sets,
  bonusDraws: sets,
  extraSets: sets,
  goldBall: Joi.string().valid('white', 'gold'),
  goldBallNumber: text,
  goldBallPrize: dollars,
  goldBallJackpot: dollars,
  guaranteedNumbers: Joi.array().items(text).max(1000),
  jackpotEstimate: dollars,
  jackpotWon: Joi.boolean(),
  prizes: Joi.array()
    .items(
      Joi.object({
        tierKey: text.required(),
        winners: count,
        amount: dollars,
        freePlay: Joi.boolean(),
        shareText: text,
      }),
    )
    .max(100),
  sidePrizes: Joi.array()
    .items(Joi.object({ numbers: numberList, raffleNumber: text, winners: count, amount: dollars }))
    .max(2000),
  disputed: Joi.boolean(),
  publishers: Joi.array().items(text).max(50),
});
