import type { Guard } from './guard-types';

export const guard: Guard | undefined = undefined;
