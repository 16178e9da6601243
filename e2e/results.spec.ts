import { expect, openTab, test } from './support/index.ts';

test('Home, Results, a draw and Settings open on stored draws', async ({ openApp }) => {
  const page = await openApp({ time: '2027-01-06T17:00:00Z' });
  await expect(page.getByText('Lotto Max').first()).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('home.png') });
  await openTab(page, 'Results');
  await expect(page.getByRole('button', { name: /Lotto Max.*(Oct 20|Nov 24)/ }).first()).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('results.png') });
  await page.goto('/draw/LMAX/2026-06-02');
  await expect(page.getByText('$138,272.80')).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('draw.png') });
  await page.goto('/settings');
  await expect(page.getByText(/no affiliation/)).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('settings.png') });
});
