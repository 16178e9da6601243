import { availableParallelism } from 'node:os';
import type { Reading } from '@lotto/core';
import { Piscina } from 'piscina';
import type { ParseOptions } from './grammar/index.ts';
import type { RuntimeName } from './ocr/runtime.ts';

export interface ReaderSettings {
  /** Photos read at once. Each worker holds its own copy of the models. */
  workers?: number;
  /** Photos that may wait for a worker. */
  maxWaiting?: number;
  /** `wasm` even where the native runtime is installed. */
  runtime?: RuntimeName;
}

export interface WorkerSettings {
  threads: number;
  runtime: RuntimeName | undefined;
}

export interface ReadTask {
  photo: Uint8Array;
  options: ParseOptions;
}

export interface Reader {
  /** Bad input is a Reading too (`unreadable`). Rejects with `ReaderBusyError` when the queue is full. */
  read(photo: Uint8Array, options?: ParseOptions): Promise<Reading>;
  /** Whether `read` would be refused now. */
  isFull(): boolean;
  /** Waits for the photos in hand, then stops the workers. */
  close(): Promise<void>;
}

export class ReaderBusyError extends Error {
  constructor() {
    super('Too many photos are waiting to be read.');
  }
}

// A bundle ships `worker.ts` beside itself as `reader-worker.js`.
const WORKER = import.meta.url.endsWith('.ts') ? './worker-from-source.mjs' : './reader-worker.js';

/** Reads photos on worker threads, which start with the first photo that needs them. */
export function createReader(settings: ReaderSettings = {}): Reader {
  const cores = availableParallelism();
  const { workers = Math.min(2, cores), maxWaiting = Infinity, runtime } = settings;
  const workerData: WorkerSettings = {
    threads: Math.max(1, Math.min(2, Math.floor(cores / workers))),
    runtime,
  };
  const pool = new Piscina<ReadTask, Reading>({
    filename: new URL(WORKER, import.meta.url).href,
    minThreads: 0,
    maxThreads: workers,
    idleTimeout: Infinity,
    workerData,
  });
  let inHand = 0;
  const isFull = (): boolean => inHand >= workers + maxWaiting;
  return {
    async read(photo, options = {}) {
      if (isFull()) throw new ReaderBusyError();
      inHand++;
      try {
        return await pool.run({ photo, options });
      } finally {
        inHand--;
      }
    },
    isFull,
    close: () => pool.close(),
  };
}
