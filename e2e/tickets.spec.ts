import { expect, expectAccessible, test } from './support/index.ts';

const time = '2026-06-03T17:00:00Z';
const overlay = (page) => page.getByRole('dialog', { name: 'You won' });
const save = (page) => page.getByRole('button', { name: 'Save ticket' }).click();
// Lotto Max drew 6 7 23 28 34 40 43 and bonus 52 on 2026-06-02.
const SIX_AND_BONUS = '6 7 23 28 34 40 52\n1,2,3,4,5,8,9\n10-11-12-13-14-15-16\n17 18 19 20 21 22 24';

async function addTicket(page, day, lines) {
  await page.getByRole('radio', { name: day }).click();
  await page.getByRole('button', { name: 'Paste lines' }).click();
  await page.getByRole('textbox', { name: 'Lines', exact: true }).fill(lines);
  await page.getByRole('button', { name: 'Add these lines' }).click();
  await save(page);
}

test('acceptance check 1: a Lotto Max line of 8 numbers is blocked with "Pick exactly 7"', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/vault', time });
  await page
    .getByRole('button', { name: /Add ticket|Type|Enter/ })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Line 1' }).fill('1 2 3 4 5 6 7 8');
  await save(page);
  await expect(page.getByText('Pick exactly 7')).toBeVisible();
  await expect(page).toHaveURL(/editor/);
  await page.screenshot({ path: test.info().outputPath('editor.png') });
  await page.goto('/vault');
  await expect(page.getByText('No tickets yet')).toBeVisible();
});

test('acceptance check 5: 6/7 + bonus shows its tier and amount, and the overlay plays once', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/editor', time });
  await addTicket(page, /Jun 2\b/, SIX_AND_BONUS);
  await expect(overlay(page)).toContainText('$138,272.80');
  await expect(overlay(page).locator('canvas')).toHaveCount(1);
  await page.screenshot({ path: test.info().outputPath('win.png') });
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('6/7 + Bonus: $138,272.80')).toBeVisible();
  await expectAccessible(page);
  await page.screenshot({ path: test.info().outputPath('ticket.png') });

  await page.reload();
  await page.getByRole('button', { name: 'Mark as claimed' }).click();
  await expect(page.getByText('Marked as claimed')).toBeVisible();
  await expect(overlay(page)).toHaveCount(0);
});

test('acceptance check 6: under reduced motion a win has a static border', async ({ openApp }) => {
  const page = await openApp({ path: '/editor', time, reducedMotion: 'reduce' });
  await addTicket(page, /Jun 2\b/, SIX_AND_BONUS);
  await expect(page.getByTestId('win-border')).toBeVisible();
  await expect(overlay(page).locator('canvas')).toHaveCount(0);
  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
});

test('a ticket whose draw is missing is never a loss, and the player can settle it', async ({ openApp }) => {
  const page = await openApp({ path: '/editor', time: '2027-01-06T20:00:00Z' });
  await addTicket(page, /Jan 5\b/, SIX_AND_BONUS);
  await expect(page.getByText('Couldn’t check', { exact: true })).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('unchecked.png') });

  await page.getByRole('button', { name: 'Checked at a retailer' }).click();
  await page.getByRole('radio', { name: 'No prize' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('No prize', { exact: true })).toHaveCount(1);
  await page.getByRole('button', { name: 'Checked at a retailer' }).click();
  await page.getByRole('button', { name: 'Remove the retailer’s answer' }).click();

  await page.getByRole('button', { name: 'Type the official numbers' }).first().click();
  await page.getByRole('textbox', { name: 'Winning numbers' }).fill('6 7 23 28 45 46 47');
  await page.getByRole('textbox', { name: /^Bonus/ }).fill('48');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(overlay(page)).toContainText('$20');
});
