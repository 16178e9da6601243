import { fileURLToPath } from 'node:url';

const here = (relative: string): string => fileURLToPath(new URL(relative, import.meta.url));

export const MIGRATIONS_DIR = here('../migrations');
export const DEFAULT_DATA_DIR = here('../../../.data');
export const DEFAULT_WEB_DIR = here('../../mobile/dist');
