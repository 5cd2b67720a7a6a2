import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { MAX_CONTENT_WIDTH, spacing } from '../theme.ts';
import { ToastOutlet } from '../Toast.tsx';
import { useScreenInsets } from './insets.ts';
import { ScrollEdgeFade } from './ScrollEdgeFade.tsx';
import { useIsDetailPane } from './SplitView.tsx';

export interface ScreenBodyProps {
  children?: ReactNode;
  /** The primary action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False if children scroll by themselves, as a virtualized list does. */
  isScrollable?: boolean;
  /** Lifts MAX_CONTENT_WIDTH, so that children use a tablet's width. */
  isWide?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}

/** The content, toast and footer of a Screen or a TallSheet. */
export function ScreenBody({
  children,
  footer,
  isScrollable = true,
  isWide = false,
  refreshControl,
  backgroundColor,
}: ScreenBodyProps & { backgroundColor: string }): ReactNode {
  const bottomInset = useScreenInsets().bottom;
  const isDetailPane = useIsDetailPane();
  const [footerHeight, setFooterHeight] = useState(0);
  const contentStyle = [styles.content, !isWide && styles.column];
  const contentInset = footer ? 0 : bottomInset;
  const footerInset = Math.max(bottomInset, spacing.md);

  return (
    <>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          nestedScrollEnabled
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={[contentStyle, { paddingBottom: contentInset + spacing.lg }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[contentStyle, styles.fill, { paddingBottom: contentInset }]}>{children}</View>
      )}
      <KeyboardStickyView offset={{ opened: footerInset - spacing.md }}>
        <View style={{ bottom: contentInset }}>{!isDetailPane && <ToastOutlet />}</View>
        {Boolean(footer) && (
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, styles.column, { backgroundColor, paddingBottom: footerInset }]}
          >
            {isScrollable && <ScrollEdgeFade color={backgroundColor} />}
            {footer}
          </View>
        )}
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
