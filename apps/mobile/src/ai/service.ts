import { type AiService, localAiService, readingSchema } from '@lotto/core/ai';
import { api, getData } from '@/data';

const backend: AiService = {
  readTicket: (image, { region, allowOutsideModel }) =>
    api.json('scans', readingSchema, {
      body: image,
      headers: { 'content-type': 'image/jpeg' },
      query: { region, outsideModel: allowOutsideModel },
      // Covers the upload on a slow connection as well as the reading.
      timeoutMs: 60_000,
    }),
};

export function aiService(): AiService {
  return getData().hasBackend ? backend : localAiService;
}
