import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { IconButton } from '../controls/Button.tsx';
import { useScreenInsets } from '../layout/insets.ts';
import { Fill, Row } from '../layout/Row.tsx';
import { ScreenBody, type ScreenBodyProps } from '../layout/ScreenBody.tsx';
import { useClose } from '../layout/useClose.ts';
import { Text } from '../Text.tsx';
import { spacing, useTheme } from '../theme.ts';
import { ToastOutlet } from '../Toast.tsx';

/** An iPad's form sheet is 620 pt tall in any window, and clips taller content. */
const MAX_SHEET_HEIGHT = Platform.OS === 'ios' && Platform.isPad ? 620 : Infinity;

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Controls before the close button. */
  trailing?: ReactNode;
}

function SheetHeader({ title, subtitle, trailing }: SheetHeaderProps): ReactNode {
  const closeSheet = useClose();
  return (
    <Row gap="xs" style={styles.header}>
      <Fill style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Fill>
      {trailing}
      <IconButton icon={X} label="Close" color="textSecondary" onPress={closeSheet} />
    </Row>
  );
}

interface SheetProps extends SheetHeaderProps {
  children: ReactNode;
  footer?: ReactNode;
}

/** A sheet as tall as its content. Its SheetPresenter lifts it above the keyboard. */
export function Sheet({ children, footer, ...headerProps }: SheetProps): ReactNode {
  const insets = useScreenInsets();
  // iOS adds the bottom inset to a sheet's height by itself.
  const platformInset = Platform.OS === 'ios' ? insets.bottom : 0;
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const reservedHeight = insets.top + spacing.md + Math.max(platformInset, keyboardHeight);
  const maxHeight = Math.min(useWindowDimensions().height - reservedHeight, MAX_SHEET_HEIGHT);
  const paddingBottom = Math.max(insets.bottom - platformInset, spacing.md);

  // collapsable: react-native-screens resizes a ScrollView that is a direct child of a sheet.
  return (
    <View collapsable={false} style={[styles.sheet, { maxHeight, paddingBottom }]}>
      <SheetHeader {...headerProps} />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <ToastOutlet isErrorOnly />
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

interface TallSheetProps extends SheetHeaderProps, ScreenBodyProps {
  /** Stays below the title while children scroll, as a search field does. */
  toolbar?: ReactNode;
}

/** A full-height sheet. Open it with size "tall". */
export function TallSheet({
  title,
  subtitle,
  trailing,
  toolbar,
  ...bodyProps
}: TallSheetProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Fill collapsable={false}>
      <SheetHeader title={title} subtitle={subtitle} trailing={trailing} />
      {Boolean(toolbar) && <View style={styles.toolbar}>{toolbar}</View>}
      <ScreenBody {...bodyProps} backgroundColor={colors.surface} />
    </Fill>
  );
}

/** Cancels a sheet's horizontal padding, so that a ListPanel's rows align with its title. */
export function SheetRows({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1 },
  header: {
    alignItems: 'flex-start',
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  // Centers the title's first line on the close button.
  titles: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  scroller: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  rows: { marginHorizontal: -spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
