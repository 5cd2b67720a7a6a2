import type { AppleCredential } from '@poker-journal/api/accounts';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  formatFullName,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AppleButtonProps } from '../services/account.ts';
import { radius, useTheme } from '../ui/theme.ts';
import { getNativeErrorCode } from './nativeError.ts';

const BUTTON_STYLES = {
  dark: AppleAuthenticationButtonStyle.WHITE,
  light: AppleAuthenticationButtonStyle.BLACK,
};

export async function requestAppleCredential(nonce: string): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('signInAsync returned no identityToken or no authorizationCode');
    }
    // After the first sign-in, every component of fullName is null and it formats as ''.
    const name = fullName && formatFullName(fullName);
    return { identityToken, authorizationCode, name: name || null };
  } catch (error) {
    if (getNativeErrorCode(error) === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export function AppleButton({ onPress }: AppleButtonProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={BUTTON_STYLES[scheme]}
      cornerRadius={radius.control}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // The native button has no intrinsic size.
  button: { width: '100%', height: 54 },
});
