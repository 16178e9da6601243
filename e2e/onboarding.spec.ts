import { expect, expectAccessible, test } from './support/index.ts';

test('onboarding needs a region and the disclaimer, once', async ({ openApp }) => {
  const page = await openApp({ region: null });
  await expect(page.getByText(/no affiliation with any lottery organization/)).toBeVisible();
  await page.getByRole('button', { name: 'I understand' }).click();
  await expect(page.getByRole('alert')).toHaveText('Choose your region to continue.');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'British Columbia' }).click();
  await expect(page.getByText(/19 or older/)).toBeVisible();
  await page.getByRole('button', { name: 'I understand' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a second browser tab says why it cannot open, and opens once the first is closed', async ({
  openApp,
}) => {
  const first = await openApp();
  const second = await first.context().newPage();
  await second.goto('/');
  await expect(second.getByText('Already open in another tab')).toBeVisible();

  await first.close();
  await second.getByRole('button', { name: 'Retry' }).click();
  await expect(second.getByRole('tab', { name: 'Home' })).toBeVisible();
});
