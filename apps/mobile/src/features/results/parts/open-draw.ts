import type { DrawKey, Region } from '@lotto/core';
import { router } from 'expo-router';

export function openDraw({ gameCode, date }: DrawKey, region?: Region): void {
  router.push(`/draw/${gameCode}/${date}${region ? `?region=${region}` : ''}`);
}
