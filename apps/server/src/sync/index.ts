import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';

export async function sync(_app: FastifyInstance, _context: Context): Promise<void> {}
