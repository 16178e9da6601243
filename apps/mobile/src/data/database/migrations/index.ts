import { records } from './001-records';
import { draws } from './002-draws';
import { scans } from './003-scans';
import { verdicts } from './004-verdicts';

/** Once released, a script never changes: add another at the end. */
export const MIGRATIONS = [records, draws, scans, verdicts];
