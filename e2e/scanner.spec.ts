import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { expect, expectAccessible, openTab, ROOT, SAMPLE_PHOTO, test } from './support/index.ts';

const fixture = (name) => join(ROOT, 'e2e/fixtures', name);
const shutter = (page) => page.getByRole('button', { name: 'Take photo' });
// Five of seven paid $109.50 in the sample's draw, and the last two digits of its Extra $10.
const sampleVerdicts = (page) =>
  page.getByRole('button', { name: /^.*Lotto Max, Tue, Jun 2, 2026: Won \$119\.50/ });
const time = '2027-01-06T17:00:00Z';

async function importPhotos(page, files) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import photos' }).click();
  await (await choosing).setFiles(files);
}

test('acceptance check 2: three quick photos queue behind an open camera and become ready cards', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/scan', time });
  // The uploads wait here, so that the pending state can be seen however quick the reader is.
  let release;
  const released = new Promise((resolve) => {
    release = resolve;
  });
  await page.route('**/v1/scans*', (route) => released.then(() => route.continue()));
  for (const _ of [1, 2, 3]) await shutter(page).click();
  await expect(shutter(page)).toBeEnabled();
  expect(await page.locator('video').evaluate(({ paused }) => paused)).toBe(false);
  const badge = page.getByRole('button', { name: 'Open the Vault, 3 scans pending' });
  await expect(badge).toContainText('3');
  await expectAccessible(page);

  await badge.click();
  await expect(page.getByRole('group', { name: 'Reading your ticket' })).toHaveCount(3);
  release();
  await expect(sampleVerdicts(page)).toHaveCount(3);
  await expect(page.getByRole('group', { name: 'Reading your ticket' })).toHaveCount(0);

  await expect(page.getByText('Scanned twice?')).toHaveCount(2);
  await page.getByRole('button', { name: 'Remove the copy' }).first().click();
  await expect(page.getByText('Scanned twice?')).toHaveCount(1);
  await page.getByRole('button', { name: 'Keep both' }).click();
  await expect(sampleVerdicts(page)).toHaveCount(2);
});

test('acceptance check 3: a loyalty card is not a lottery ticket, and makes none', async ({
  openApp,
  showCamera,
}) => {
  await showCamera(fixture('loyalty-card.jpg'));
  const page = await openApp({ path: '/scan' });
  await shutter(page).click();
  await expect(page.getByText('Not a lottery ticket')).toBeVisible();

  await openTab(page, 'Vault');
  const notice = page.getByRole('group', { name: 'Not a lottery ticket' });
  await expect(notice.getByRole('button', { name: 'Enter manually' })).toBeVisible();
  await expectAccessible(page);
  await notice.getByRole('button', { name: 'Remove this scan' }).click();
  await expect(page.getByText('No tickets yet').last()).toBeVisible();
});

test('acceptance check 4: a scan made offline is pending, and becomes ready on reconnecting', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/scan', time });
  await expect(shutter(page)).toBeEnabled();
  await page.context().setOffline(true);
  await shutter(page).click();
  await openTab(page, 'Vault');
  await expect(page.getByRole('group', { name: 'Scan pending' })).toContainText('You are offline');

  await page.context().setOffline(false);
  await expect(sampleVerdicts(page)).toHaveCount(1);
});

test('a scan survives the app being closed while it is read', async ({ openApp }) => {
  const page = await openApp({ path: '/scan', time });
  await page.route('**/v1/scans*', () => {}, { times: 1 });
  const uploading = page.waitForRequest('**/v1/scans*');
  await shutter(page).click();
  await uploading;
  await page.goto('/vault');
  await expect(sampleVerdicts(page)).toHaveCount(1);
});

test('a verdict is four taps from first launch', async ({ openApp }) => {
  const page = await openApp({ region: null, time });
  await page.getByRole('radio', { name: /^Western/ }).click();
  await page.getByRole('button', { name: 'I understand' }).click();
  await openTab(page, 'Scan');
  await shutter(page).click();
  await expect(sampleVerdicts(page)).toBeVisible();
});

test('the sample photo shows its real prize, as `lotto check` does', async ({ openApp }) => {
  const page = await openApp({ path: '/scan', time });
  await page.getByRole('button', { name: 'Try a sample ticket' }).click();
  await expect(sampleVerdicts(page)).toContainText('Sample');

  const command = ['--import', 'tsx', 'apps/server/src/cli/main.ts', 'check', '--json', SAMPLE_PHOTO];
  const { stdout } = await promisify(execFile)(process.execPath, command, { cwd: ROOT });
  expect(JSON.parse(stdout)).toMatchObject({ verdict: 'won', cashCents: 11950 });
});

test('a dark view is called too dark', async ({ openApp, showCamera }) => {
  await showCamera(await sharp(SAMPLE_PHOTO).linear(0.12).toBuffer());
  const page = await openApp({ path: '/scan' });
  await expect(page.getByText(/^Too dark/)).toBeVisible();
});

test('without the camera, photos are imported: bad files are named and metadata is stripped', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/scan', permissions: [], time });
  await expect(page.getByText('The camera is off for this app')).toBeVisible();
  await expectAccessible(page);

  await importPhotos(page, {
    name: 'ticket.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not a picture'),
  });
  await expect(page.getByText(/damaged or is not a picture/)).toBeVisible();
  await importPhotos(page, {
    name: 'a.heic',
    mimeType: 'image/heic',
    buffer: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0'),
  });
  await expect(page.getByText(/cannot open HEIC/)).toBeVisible();

  const sideways = sharp(await readFile(SAMPLE_PHOTO))
    .rotate(270)
    .resize(8000, 6000);
  const buffer = await sideways
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '45/1 30/1 0/1' } })
    .toBuffer();
  await page.route('**/v1/scans*', (route) => route.continue());
  const uploading = page.waitForRequest('**/v1/scans*');
  await importPhotos(page, { name: 'big.jpg', mimeType: 'image/jpeg', buffer });
  const { width, height, exif } = await sharp((await uploading).postDataBuffer()).metadata();
  expect({ width, height, exif }).toEqual({ width: 1650, height: 2200, exif: undefined });
  await expect(sampleVerdicts(page)).toBeVisible();
});
