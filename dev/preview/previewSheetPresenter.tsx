import type {
  SheetFrameProps,
  SheetPresenter,
} from '@poker-journal/mobile/services/sheetPresenter.ts';
import { useScreenInsets } from '@poker-journal/mobile/ui/layout/insets.ts';
import { useClose } from '@poker-journal/mobile/ui/layout/useClose.ts';
import { SheetGrabber } from '@poker-journal/mobile/ui/sheets/SheetGrabber.tsx';
import { createStyles, radius, spacing } from '@poker-journal/mobile/ui/theme.ts';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

function PreviewSheetFrame({ size, children }: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const closeSheet = useClose();
  const paddingTop = useScreenInsets().top + spacing.md;
  return (
    <View style={[styles.backdrop, { paddingTop }]}>
      <Pressable tabIndex={-1} onPress={closeSheet} style={StyleSheet.absoluteFill} />
      <View role="dialog" aria-label="Sheet" style={[styles.sheet, size === 'tall' && styles.tall]}>
        {children}
        <SheetGrabber />
      </View>
    </View>
  );
}

export const previewSheetPresenter: SheetPresenter = {
  getRouteOptions: () => ({ presentation: 'transparentModal' }),
  Frame: PreviewSheetFrame,
};

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  tall: { flex: 1 },
}));
