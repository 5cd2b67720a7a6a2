import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { TextButton } from './controls/Button.tsx';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import {
  MAX_CONTENT_WIDTH,
  radius,
  spacing,
  ThemeContext,
  THEMES,
  TRANSITION_MS,
} from './theme.ts';

const TOAST_DURATION_MS = 6000;

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<(toast: Toast | null) => void>(() => undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

/** Returns the function that replaces the current toast, together with its action. */
export function useShowToast(): (toast: Toast) => void {
  return use(SetToastContext);
}

/**
 * Draws the toast above its own position. Each screen and sheet has one, since a native sheet
 * covers any view of the root. isErrorOnly keeps an earlier confirmation off a sheet's controls.
 */
export function ToastOutlet({ isErrorOnly = false }: { isErrorOnly?: boolean }): ReactNode {
  const toast = use(ToastContext);
  const setToast = use(SetToastContext);
  const isFocused = useIsFocused();
  if (!toast || !isFocused || (isErrorOnly && !toast.isError)) return null;

  const { message, isError, action } = toast;
  return (
    <View style={styles.anchor}>
      <Animated.View key={message} entering={FadeIn.duration(TRANSITION_MS)} style={styles.toast}>
        <ThemeContext value={THEMES.dark}>
          {isError && <Icon icon={CircleAlert} color="loss" size={20} />}
          <Text role="alert" style={styles.message}>
            {message}
          </Text>
          {action && (
            <TextButton
              label={action.label}
              onPress={() => {
                setToast(null);
                action.onPress();
              }}
            />
          )}
        </ThemeContext>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { zIndex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: THEMES.dark.colors.border,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
