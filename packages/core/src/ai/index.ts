export { localAiService } from './local-service.ts';
export { readingSchema } from './reading-schema.ts';
export type { AiService } from './service.ts';
