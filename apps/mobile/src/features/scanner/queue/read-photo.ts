import type { Reading } from '@lotto/core';
import { atom } from 'jotai';
import { aiService } from '@/ai/service';
import { ApiError, atoms, preferences, StorageError } from '@/data';
import { mayUseOutsideAi } from '@/features/consent';
import { photoStore } from '../photos/photo-store';
import { PhotoError } from '../photos/photo-store-type';
import type { Setback } from './scan-job';

const DEFAULT_PAUSE_MS = 5000;

export const secondReadingOfferedAtom = atom(false);

export async function readPhoto(photoId: string): Promise<Reading> {
  const image = await photoStore.bytes(photoId);
  const region = preferences.region.get();
  const consent = preferences.outsideAi.get();
  const reading = await aiService().readTicket(image, { region, allowOutsideModel: consent === 'yes' });
  // Consent is asked at the first moment when it would help.
  const wouldHelp =
    reading.status === 'needsReview' && consent === 'unasked' && atoms.get(secondReadingOfferedAtom);
  if (!wouldHelp || !(await mayUseOutsideAi())) return reading;
  return aiService()
    .readTicket(image, { region, allowOutsideModel: true })
    .catch(() => reading);
}

export function setbackOf(error: unknown): Setback {
  if (error instanceof PhotoError) return { kind: 'badPhoto', failure: 'notAnImage' };
  if (error instanceof StorageError) return { kind: 'failure', failure: 'storage' };
  if (!(error instanceof ApiError)) return { kind: 'failure', failure: 'server' };
  if (error.status === 413) return { kind: 'badPhoto', failure: 'tooLarge' };
  if (error.kind === 'offline' || error.kind === 'noBackend') return { kind: error.kind };
  if (error.kind === 'rateLimited')
    return { kind: 'busy', retryAfterMs: error.retryAfterMs ?? DEFAULT_PAUSE_MS };
  return { kind: 'failure', failure: error.kind === 'server' ? 'server' : 'unreachable' };
}
