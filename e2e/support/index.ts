import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { type AppOptions, installApp } from './app.ts';
import { launchBrowser, pointCamera } from './browser.ts';
import { launchServer, ROOT, type ServerOptions, type TestServer } from './server.ts';

export { expectAccessible } from './accessibility.ts';
export { openTab } from './app.ts';
export { expect, ROOT, type TestServer };

export const SAMPLE_PHOTO = join(ROOT, 'apps/mobile/assets/sample-ticket.jpg');

interface TestFixtures {
  /** Each call is another device. It uses the shared server unless given one. */
  openApp(options?: AppOptions & { server?: { url: string } }): Promise<Page>;
  /** A server for this test alone, for tests that change its draws or settings. */
  startServer(options?: ServerOptions): Promise<TestServer>;
  /** What the camera shows from the next time that the Scanner opens. */
  showCamera(photo: string | Buffer): Promise<void>;
}

interface WorkerFixtures {
  cameraFile: string;
  sharedServer: () => Promise<TestServer>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  cameraFile: [
    async ({ playwright: _ }, use) => {
      const file = join(await mkdtemp(join(tmpdir(), 'lotto-camera-')), 'camera.mjpeg');
      await pointCamera(file, SAMPLE_PHOTO);
      await use(file);
      await rm(dirname(file), { recursive: true });
    },
    { scope: 'worker' },
  ],
  browser: [
    async ({ cameraFile }, use) => {
      const browser = await launchBrowser(cameraFile);
      await use(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],
  sharedServer: [
    async ({ playwright: _ }, use) => {
      let server: Promise<TestServer> | undefined;
      await use(() => {
        server ??= launchServer();
        return server;
      });
      await (await server)?.stop();
    },
    { scope: 'worker' },
  ],
  startServer: async ({ playwright: _ }, use) => {
    const servers: TestServer[] = [];
    await use(async (options) => {
      const server = await launchServer(options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },
  showCamera: async ({ cameraFile }, use) => {
    await use((photo) => pointCamera(cameraFile, photo));
    await pointCamera(cameraFile, SAMPLE_PHOTO);
  },
  openApp: async ({ browser, sharedServer }, use, testInfo) => {
    const pages: Page[] = [];
    const uncaught: string[] = [];
    await use(async ({ server, ...options } = {}) => {
      const page = await installApp(browser, (server ?? (await sharedServer())).url, options);
      uncaught.push(...(await page.pageErrors()).map(String));
      page.on('pageerror', (error) => uncaught.push(String(error.stack ?? error)));
      pages.push(page);
      return page;
    });
    for (const [device, page] of pages.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed())
        await page.screenshot({ path: testInfo.outputPath(`device-${device}.png`) });
      await page.context().close();
    }
    expect(uncaught).toEqual([]);
  },
});
