import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { reloadAppAsync } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { openData, preferences, StorageError } from '@/data';
import { fonts } from '@/ui';
import type { Failure } from './failure-screens';
import { applyLanguage } from './language';

type StartUpState = 'starting' | 'ready' | Failure;

void SplashScreen.preventAutoHideAsync();

function failureOf(error: unknown): Failure {
  const code = error instanceof StorageError ? error.code : undefined;
  return code === 'openElsewhere' || code === 'diskFull' || code === 'newerDatabase' ? code : 'crash';
}

async function start(): Promise<StartUpState> {
  applyLanguage('system');
  // Without its typeface the app is still usable in the system's.
  const typeface = loadFonts({
    [fonts.regular]: IBMPlexSans_400Regular,
    [fonts.semibold]: IBMPlexSans_600SemiBold,
  }).catch(() => {});
  try {
    await openData();
    applyLanguage(preferences.language.get());
    return 'ready';
  } catch (error) {
    return failureOf(error);
  } finally {
    await typeface;
  }
}

export function useStartUp(): { state: StartUpState; retry: () => void } {
  const [state, setState] = useState<StartUpState>('starting');
  useEffect(() => {
    void start().then(setState);
  }, []);
  useEffect(() => {
    if (state !== 'starting') SplashScreen.hide();
  }, [state]);
  // A browser's SQLite worker does not recover from a failed open, so a retry starts afresh.
  return { state, retry: () => void reloadAppAsync() };
}
