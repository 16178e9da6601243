import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { env: { OFFLINE: '1' }, testTimeout: 120_000, hookTimeout: 120_000, maxWorkers: 2 },
});
