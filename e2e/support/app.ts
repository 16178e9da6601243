import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

const REGION_ORDER = ['ON', 'BC', 'WEST', 'QC', 'ATL'] as const;

export interface AppOptions extends BrowserContextOptions {
  /** Where to be once the app has opened. */
  path?: string;
  /** Chosen in onboarding; null stays on that screen. */
  region?: (typeof REGION_ORDER)[number] | null;
  /** The device's clock starts here and runs on. */
  time?: string;
  /** 2 is 200% text. */
  textScale?: number;
}

/** A fresh install on a phone-sized screen, in a browser profile of its own. */
export async function installApp(
  browser: Browser,
  url: string,
  { path = '/', region = 'ON', time, textScale, ...options }: AppOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width: 390, height: 844 },
    locale: 'en-CA',
    timezoneId: 'America/Toronto',
    permissions: ['camera'],
    ...options,
  });
  const page = await context.newPage();
  if (time) await page.clock.install({ time });
  if (textScale) {
    const devtools = await context.newCDPSession(page);
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  }
  await page.goto(path);
  if (region) {
    await page.getByRole('radio').nth(REGION_ORDER.indexOf(region)).click();
    const accept = page.getByRole('button', { name: /I understand|J’ai compris/ });
    await accept.click();
    await accept.waitFor({ state: 'detached' });
  }
  return page;
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}
