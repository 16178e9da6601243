import type { Reading, ReadOptions } from '@lotto/core';
import { weighSecondOpinion } from '@lotto/reader/grammar';
import Joi from 'joi';
import { answerText, connectAnthropic, type OutsideModel } from '../anthropic/index.ts';
import type { Context } from '../context.ts';
import { readSettings } from '../settings.ts';
import { photoToSend } from './photo.ts';
import { INSTRUCTIONS, parseTranscript, TRANSCRIPT_FORMAT, type Transcript } from './transcript.ts';

/** Never rejects: whatever goes wrong, the embedded reading stands. */
export type SecondReader = (photo: Uint8Array, embedded: Reading, options: ReadOptions) => Promise<Reading>;

const SETTINGS = Joi.object<{ SECOND_READINGS_PER_HOUR: number }>({
  SECOND_READINGS_PER_HOUR: Joi.number().integer().min(0).default(300),
});

const HOUR_MS = 3_600_000;
const MAX_TOKENS = 8192;

/** The model is not shown the first reading, so that its agreement means something. */
async function transcribe({ client, model, deadline }: OutsideModel, jpeg: Buffer): Promise<Transcript> {
  const source = { type: 'base64', media_type: 'image/jpeg', data: jpeg.toString('base64') } as const;
  const message = await client.messages.create(
    {
      model,
      max_tokens: MAX_TOKENS,
      system: INSTRUCTIONS,
      output_config: { format: TRANSCRIPT_FORMAT },
      messages: [{ role: 'user', content: [{ type: 'image', source }] }],
    },
    { signal: deadline() },
  );
  return parseTranscript(answerText(message));
}

export function createSecondReader(
  context: Pick<Context, 'env' | 'clock' | 'log' | 'capabilities'>,
): SecondReader {
  const outside = connectAnthropic(context.env);
  const { SECOND_READINGS_PER_HOUR } = readSettings(context.env, SETTINGS);
  if (outside) context.capabilities.outsideModel = true;

  // Anyone can open a session and scan, so the bill is capped for the server as a whole.
  let usage = { hour: 0, readings: 0 };
  const isWithinBudget = (): boolean => {
    const hour = Math.floor(context.clock.now().getTime() / HOUR_MS);
    usage = { hour, readings: hour === usage.hour ? usage.readings + 1 : 1 };
    return usage.readings <= SECOND_READINGS_PER_HOUR;
  };

  return async (photo, embedded, { allowOutsideModel }) => {
    if (!outside || !allowOutsideModel || embedded.status !== 'needsReview' || !isWithinBudget())
      return embedded;
    try {
      const { tickets, totalCents } = await transcribe(outside, await photoToSend(photo, embedded.rotation));
      return weighSecondOpinion(embedded, tickets, totalCents);
    } catch (err) {
      context.log.warn({ err }, 'The second reading failed');
      return embedded;
    }
  };
}
