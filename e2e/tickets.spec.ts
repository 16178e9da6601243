import { expect, expectAccessible, ROOT, test } from './support/index.ts';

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

test('a corrected result checks the ticket again, and the player is told', async ({
  openApp,
  startServer,
}) => {
  const server = await startServer();
  const draw = { gameCode: 'LMAX', date: '2027-01-05', bonus: 51, maxmillions: [], maxplus: [] };
  await server.publish('LMAX', [{ ...draw, numbers: [44, 45, 46, 47, 48, 49, 50] }]);
  const page = await openApp({ server, path: '/editor', time: '2027-01-06T20:00:00Z' });
  await addTicket(page, /Jan 5\b/, SIX_AND_BONUS);
  await expect(page.getByText('No prize', { exact: true })).toBeVisible();

  await server.publish('LMAX', [{ ...draw, numbers: [6, 7, 23, 28, 48, 49, 50] }]);
  await expect(async () => {
    await page.clock.fastForward('30:00');
    await expect(overlay(page)).toContainText('$20', { timeout: 3000 });
  }).toPass();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText(/were corrected/)).toBeVisible();
});

test('the Editor keeps what was typed over a restart', async ({ openApp }) => {
  const page = await openApp({ path: '/editor', time });
  await page.getByRole('textbox', { name: 'Line 1' }).fill('1 2 3');
  await page.waitForTimeout(2000);
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Line 1' })).toHaveValue('1 2 3');
});

test('a photo with a hidden line gets no verdict, and opens for review', async ({ openApp, showCamera }) => {
  await showCamera(`${ROOT}/e2e/fixtures/line-hidden.jpg`);
  const page = await openApp({ path: '/scan' });
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: /Needs review/ }).click();
  await expect(page.getByRole('button', { name: 'Confirm ticket' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Enlarge/ }).first()).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('review.png') });
});
