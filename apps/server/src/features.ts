import { accounts } from './accounts/index.ts';
import type { Feature } from './context.ts';
import { draws } from './draws/index.ts';
import { status } from './http/status.ts';
import { imports } from './imports/index.ts';
import { premium } from './premium/index.ts';
import { scans } from './scans/index.ts';
import { sessions } from './sessions/index.ts';
import { sync } from './sync/index.ts';

export const FEATURES: Feature[] = [status, sessions, accounts, premium, draws, imports, scans, sync];
