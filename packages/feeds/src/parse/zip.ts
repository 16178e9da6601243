import { type UnzipFileInfo, unzipSync } from 'fflate';
import { FormatError } from './findings.ts';

export function csvFilesIn(zip: Buffer, maxBytes: number): Buffer[] {
  let total = 0;
  function isWanted({ name, originalSize }: UnzipFileInfo): boolean {
    // macOS adds a hidden twin of each file to the archives that it makes.
    if (!/(^|\/)[^./][^/]*\.csv$/i.test(name)) return false;
    total += originalSize;
    if (total > maxBytes) throw new FormatError('the archive holds more than any results file does');
    return true;
  }

  let files: Uint8Array[];
  try {
    files = Object.values(unzipSync(zip, { filter: isWanted }));
  } catch (error) {
    throw error instanceof FormatError ? error : new FormatError('the archive is cut off or damaged');
  }
  if (files.length === 0) throw new FormatError('the archive holds no CSV file');
  return files.map((file) => Buffer.from(file));
}
