import { createReadStream } from 'node:fs';
import { decodeBuffer } from 'encoding-sniffer';

export type Input = { kind: 'text'; text: string } | { kind: 'photo'; bytes: Buffer };

/** About a million tickets. */
const MAX_INPUT_BYTES = 256 * 2 ** 20;
const PHOTO_NAME = /\.(jpe?g|png|webp|heic|heif|avif|gif|tiff?|bmp|pdf)$/i;

async function readBytes(file: string): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of (file === '-'
    ? process.stdin
    : createReadStream(file)) as AsyncIterable<Buffer>) {
    size += chunk.length;
    if (size > MAX_INPUT_BYTES)
      throw new Error(`This file is over ${MAX_INPUT_BYTES / 2 ** 20} MB. Split it.`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** What is not text goes to the photo reader, which names what it cannot read. */
export async function readInput(file: string): Promise<Input> {
  const bytes = await readBytes(file);
  if (PHOTO_NAME.test(file)) return { kind: 'photo', bytes };
  const text = decodeBuffer(bytes, { defaultEncoding: 'utf-8' });
  return text.slice(0, 1000).includes('\0') ? { kind: 'photo', bytes } : { kind: 'text', text };
}
