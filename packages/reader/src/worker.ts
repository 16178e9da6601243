import type { Reading } from '@lotto/core';
import { workerData } from 'piscina';
import { loadEngine, type OcrEngine } from './ocr/engine.ts';
import { loadRuntime } from './ocr/runtime.ts';
import type { ReadTask, WorkerSettings } from './pool.ts';
import { readPhoto } from './read-photo.ts';

const settings: WorkerSettings = workerData;
const engine: OcrEngine = await loadEngine(await loadRuntime(settings.runtime), settings.threads);

export default async function read({ photo, options }: ReadTask): Promise<Reading> {
  return (await readPhoto(engine, photo, options)).reading;
}
