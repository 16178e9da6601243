import { startStandIns } from '../demo/stand-ins/index.ts';
import type { Feature } from '../src/context.ts';
import { startTestServer } from './server.ts';

export async function startServerWithStandIns(features: Feature[]) {
  const standIns = await startStandIns({ now: () => server.clock.now() });
  const server = await startTestServer({ features, env: standIns.env, vendors: standIns.vendors });
  server.app.addHook('onClose', standIns.close);
  return { ...server, standIns };
}
