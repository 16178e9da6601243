import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';

export async function premium(_app: FastifyInstance, _context: Context): Promise<void> {}
