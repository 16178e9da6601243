import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { COLUMN_WIDTH, useTheme } from '@/ui';

/** Fills a phone, and is a centred column in a wide window. */
export function AppColumn({ children }: { children: ReactNode }): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <View role="main" style={{ flex: 1, alignItems: 'center', backgroundColor: colors.sunken }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View
        style={{
          flex: 1,
          width: '100%',
          maxWidth: COLUMN_WIDTH,
          overflow: 'hidden',
          backgroundColor: colors.ground,
        }}
      >
        {children}
      </View>
    </View>
  );
}
