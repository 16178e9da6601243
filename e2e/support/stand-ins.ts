import { expect, type Page } from '@playwright/test';

/** For `startServer`: the real server, believing loopback stand-ins for Apple and Google. */
export const WITH_STAND_INS = { command: ['apps/server/demo/serve.ts'] };

/** From a screen that offers sign-in, and back to it. The same name is the same account. */
export async function signIn(page: Page, player: string, provider = 'Google'): Promise<void> {
  const screen = page.url();
  await page
    .getByRole('button', { name: `Sign in with ${provider}` })
    .last()
    .click();
  await page.getByLabel('Player').fill(player);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText(`Signed in with ${provider}`).first()).toBeVisible();
  await page.waitForURL(screen);
}
