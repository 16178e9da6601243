import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Context } from '../context.ts';
import { userIdOf } from '../http/index.ts';
import type { AppleGrants } from './apple-grants.ts';
import { users } from './schema.ts';

async function revokeAll(grants: AppleGrants | undefined, tokens: Record<string, string>): Promise<boolean> {
  const revoked = await Promise.all(
    Object.entries(tokens).map(([client, token]) => grants?.revoke(client, token)),
  );
  return revoked.length > 0 && revoked.every(Boolean);
}

export function addDeletionRoute(app: FastifyInstance, { db }: Context, grants?: AppleGrants): void {
  app.delete(
    '/v1/account',
    {
      config: { access: 'user' },
      schema: {
        summary: "Delete the account with all its rows and sessions, and revoke Apple's token",
        response: {
          200: Joi.object({
            revokeAppleByHand: Joi.boolean().description("Apple's token could not be revoked for the player"),
          }),
        },
      },
    },
    async (request) => {
      const isUser = eq(users.id, userIdOf(request));
      const [user] = await db.select().from(users).where(isUser);
      // Revoked first: after a crash between the two steps, the player can still try again.
      const revokeAppleByHand = user?.provider === 'apple' && !(await revokeAll(grants, user.appleGrants));
      await db.delete(users).where(isUser);
      return { revokeAppleByHand };
    },
  );
}
