export { sessionOf, userIdOf } from './access.ts';
export { ApiError } from './errors.ts';
export { perAddress, perSession } from './limits.ts';
