import type { AiService } from './service.ts';

/** Fixed output, labelled as a sample, for tests and for a build with no backend. */
export const localAiService: AiService = {
  readTicket: async () => ({
    engine: 'sample',
    status: 'ready',
    confidence: 1,
    doubts: [],
    tickets: [
      {
        gameCode: 'L649',
        region: 'ON',
        firstDrawDate: '2026-06-06',
        drawCount: 1,
        lines: [[9, 14, 27, 30, 38, 41]],
        raffleNumbers: ['12345678-01'],
      },
    ],
  }),
};
