import type { Reading, ReadOptions } from '../model/index.ts';

/** The app's one door to reading and writing by machine. The backend implements it. */
export interface AiService {
  readTicket(image: Uint8Array<ArrayBuffer>, options: ReadOptions): Promise<Reading>;
}
