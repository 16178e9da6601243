import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import { type Browser, chromium } from '@playwright/test';
import sharp from 'sharp';

/** CHROMIUM, else one on PATH, else Playwright's own download. */
function findChromium(): string | undefined {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const onPath = folders.flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
  );
  return process.env.CHROMIUM ?? onPath.find(existsSync);
}

/** With `cameraFile`, the browser has a camera that shows that file. */
export function launchBrowser(cameraFile?: string): Promise<Browser> {
  const camera = cameraFile
    ? ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${cameraFile}`]
    : [];
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', ...camera],
  });
}

/** Chromium reads the file whenever the camera starts. Anything but 4:2:0 gives black frames. */
export async function pointCamera(cameraFile: string, photo: string | Buffer): Promise<void> {
  await sharp(photo)
    .resize(1080, 1440, { fit: 'contain', background: '#555' })
    .jpeg({ quality: 92, chromaSubsampling: '4:2:0' })
    .toFile(`${cameraFile}.next`);
  await rename(`${cameraFile}.next`, cameraFile);
}
