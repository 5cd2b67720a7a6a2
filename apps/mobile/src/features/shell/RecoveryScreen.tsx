import { NewerSchemaError } from '@poker-journal/storage/database/migrate';
import type { ErrorBoundaryProps } from 'expo-router';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../ui/controls/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { useScreenInsets } from '../../ui/layout/insets.ts';
import { MAX_CONTENT_WIDTH, spacing, useTheme } from '../../ui/theme.ts';
import { ThemeProvider } from './ThemeProvider.tsx';

const NEWER_SCHEMA_CONTENT = {
  icon: CircleArrowUp,
  title: 'Update Poker Journal',
  message:
    'Your journal was saved by a newer version of the app. Nothing has been changed. Install the latest update to open it.',
};

const FAILURE_CONTENT = {
  icon: LifeBuoy,
  title: 'Your journal didn’t open',
  message:
    'Nothing has been changed or erased. Free up some storage or restart your phone, then try again. Keep the app installed: deleting it deletes your journal.',
};

interface RecoveryScreenProps {
  error: Error;
  onRetry: () => void;
}

function RecoveryContent({ error, onRetry }: RecoveryScreenProps): ReactNode {
  const { colors } = useTheme();
  const { top, bottom } = useScreenInsets();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[
        styles.content,
        { paddingTop: top, paddingBottom: Math.max(bottom, spacing.md) },
      ]}
    >
      <EmptyState
        {...(error instanceof NewerSchemaError ? NEWER_SCHEMA_CONTENT : FAILURE_CONTENT)}
      />
      <Button label="Try again" onPress={onRetry} />
    </ScrollView>
  );
}

/** Needs neither the store nor the router, since either may be what failed. */
export function RecoveryScreen(props: RecoveryScreenProps): ReactNode {
  return (
    <ThemeProvider preference="system">
      <RecoveryContent {...props} />
    </ThemeProvider>
  );
}

export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return <RecoveryScreen error={error} onRetry={() => void retry()} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.lg,
  },
});
