export { FormatError, type Published } from './findings.ts';
export { MAX_FILE_BYTES, parseFile } from './recognise.ts';
