import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Context } from '../context.ts';
import { VENDOR_NAMES } from '../vendors.ts';

const vendors = Joi.array().items(Joi.string().valid(...VENDOR_NAMES));

export async function status(app: FastifyInstance, { db, health, capabilities }: Context): Promise<void> {
  health.set('database', async () => {
    await db.execute(sql`select 1`);
    return 'ok';
  });

  app.get(
    '/health',
    { config: { access: 'public' }, schema: { summary: 'Whether this instance can serve; 503 when not' } },
    async (request, reply) => {
      const report: Record<string, unknown> = { status: 'ok' };
      for (const [name, check] of health) {
        try {
          report[name] = await check();
        } catch (err) {
          request.log.warn({ err, check: name }, 'A health check failed');
          Object.assign(report, { status: 'failing', [name]: 'failing' });
          reply.code(503);
        }
      }
      reply.header('cache-control', 'no-store');
      return report;
    },
  );

  app.get(
    '/v1/capabilities',
    {
      config: { access: 'public' },
      schema: {
        summary: 'What this server has configured',
        response: {
          200: Joi.object({
            signIn: vendors,
            stores: vendors,
            outsideModel: Joi.boolean(),
            demo: Joi.boolean(),
          }),
        },
      },
    },
    async () => capabilities,
  );
}
