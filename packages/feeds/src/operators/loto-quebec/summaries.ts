import Joi from 'joi';
import { dayOf } from '../../parse/days.ts';
import { Findings, type Published } from '../../parse/findings.ts';
import { loadPage, textOf } from '../../parse/html.ts';
import { count, parseJson, shaped } from '../../parse/json.ts';
import { PRODUCTS, PUBLISHER, winningNumbers } from './balls.ts';

const SUMMARIES = Joi.array<{ noProduit: number; html: string }[]>()
  .items(Joi.object({ noProduit: count.required(), html: Joi.string().required() }))
  .max(100);

/** The latest winning numbers of some products, as JSON that holds a piece of HTML for each. */
export function parseQuebecSummaries(text: string): Published {
  const findings = new Findings(PUBLISHER);
  for (const { noProduit, html } of shaped(SUMMARIES, parseJson(text))) {
    const gameCode = PRODUCTS[noProduit];
    if (!gameCode) continue;
    findings.attempt(gameCode, () => {
      const summary = loadPage(`<section>${html}</section>`, '.numeros')('section').first();
      const date = dayOf(textOf(summary.find('.date')));
      findings.addDraw({ gameCode, date, ...winningNumbers(summary, gameCode) });
    });
  }
  return findings.published;
}
