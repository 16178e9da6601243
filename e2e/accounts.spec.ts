import { expect, expectAccessible, test } from './support/index.ts';
import { signIn, WITH_STAND_INS } from './support/stand-ins.ts';

test('a server with nothing configured says that sign-in and Premium are off', async ({ openApp }) => {
  const page = await openApp({ path: '/premium' });
  await expect(page.getByText('Premium is not on sale here')).toBeVisible();
  await page.goto('/delete-account');
  await expect(page.getByText('Sign-in is not set up here')).toBeVisible();
  expect(await page.evaluate('globalThis.standIns')).toBeUndefined();
});

test('Premium is bought, ends with a refund, and the account is deleted from a browser', async ({
  openApp,
  startServer,
}) => {
  const server = await startServer(WITH_STAND_INS);
  const page = await openApp({ server, path: '/premium' });
  await expect(page.getByText('renews automatically')).toBeVisible();
  await signIn(page, 'first', 'Apple');
  await page.getByRole('radio', { name: /a year/ }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Subscribe for $29.99 a year' }).click();
  await expect(page.getByText(/Renews on/)).toBeVisible();

  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Manage subscription' }).click();
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('no active subscription').first()).toBeVisible();

  const browser = await openApp({
    server,
    region: null,
    path: '/delete-account',
    colorScheme: 'dark',
    viewport: { width: 320, height: 640 },
  });
  await signIn(browser, 'first', 'Apple');
  await expectAccessible(browser);
  await browser.getByRole('button', { name: 'Delete my account' }).click();
  await browser.getByRole('button', { name: 'Delete permanently' }).click();
  await expect(browser.getByText('Your account is deleted')).toBeVisible();
  await expect(browser.getByText('One step is left')).toBeHidden();

  await page.reload();
  await expect(page.getByRole('dialog', { name: 'Sign in again' })).toBeVisible();
});

test('the demo is labelled, and its draw night turns a sample ticket into a win', async ({
  openApp,
  startServer,
}) => {
  const page = await openApp({ server: await startServer({ command: ['apps/server/demo/main.ts'] }) });
  const menu = page.getByRole('button', { name: /^Demo/ });
  await menu.click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /Add sample tickets/ }).click();
  await expect(page.getByRole('button', { name: /Lotto 6\/49.*Awaiting draw/ }).first()).toBeVisible();
  await menu.click();
  await page.getByRole('button', { name: /Hold tonight/ }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText('$1,461.30').first()).toBeAttached();
});
