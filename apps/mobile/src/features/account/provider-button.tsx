import { GoogleSigninButton } from '@react-native-google-signin/google-signin';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, useTheme } from '@/ui';
import type { ProviderButtonProps } from './provider';

const SIZE = { width: '100%', height: 52 } as const;

/** The providers' own buttons, which their rules ask for and which word themselves. */
export function ProviderButton({ provider, busy, disabled, onPress }: ProviderButtonProps): ReactElement {
  const dark = useTheme().scheme === 'dark';
  return (
    <View aria-busy={busy} style={disabled && { opacity: 0.5, pointerEvents: 'none' }}>
      {provider === 'apple' ? (
        <AppleAuthenticationButton
          testID="apple-button"
          buttonType={AppleAuthenticationButtonType.SIGN_IN}
          buttonStyle={AppleAuthenticationButtonStyle[dark ? 'WHITE' : 'BLACK']}
          cornerRadius={radius.md}
          style={SIZE}
          onPress={onPress}
        />
      ) : (
        <GoogleSigninButton
          testID="google-button"
          size={GoogleSigninButton.Size.Wide}
          color={dark ? 'dark' : 'light'}
          style={SIZE}
          onPress={onPress}
        />
      )}
    </View>
  );
}
