import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { type Palette, palettes } from './palettes';
import { useSystemTextScale } from './text-scale';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
  /** The player's text size; 1 is the default. */
  textScale: number;
  reducedMotion: boolean;
}

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: palettes.light.normal,
  textScale: 1,
  reducedMotion: false,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Reanimated reads the setting once, at launch; this also follows later changes. */
function useLiveReducedMotion(): boolean {
  const [reduced, setReduced] = useState(useReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription?.remove();
  }, []);
  return reduced;
}

interface ThemeProviderProps {
  appearance?: 'system' | 'light' | 'dark';
  highContrast?: boolean;
  children: ReactNode;
}

export function ThemeProvider({
  appearance = 'system',
  highContrast = false,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const textScale = useSystemTextScale();
  const reducedMotion = useLiveReducedMotion();
  const theme = useMemo(
    () => ({ scheme, colors: palettes[scheme][highContrast ? 'high' : 'normal'], textScale, reducedMotion }),
    [scheme, highContrast, textScale, reducedMotion],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
