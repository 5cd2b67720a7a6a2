import { Platform } from 'react-native';
import type { SheetPresenter } from '../services/sheetPresenter.ts';
import { SheetOverlay } from '../ui/sheets/SheetOverlay.tsx';
import { radius } from '../ui/theme.ts';

const iosSheetPresenter: SheetPresenter = {
  getRouteOptions: (size, backgroundColor) => ({
    presentation: 'formSheet',
    sheetAllowedDetents: size === 'content' ? 'fitToContents' : [1],
    sheetCornerRadius: radius.sheet,
    sheetGrabberVisible: true,
    contentStyle: { backgroundColor },
  }),
  Frame: ({ children }) => <>{children}</>,
};

/**
 * Android's formSheet ignores preventNativeDismiss (react-native-screens 4.31): a swipe hides it
 * before useDiscardGuard asks, and "Keep editing" cannot bring its text back.
 */
const androidSheetPresenter: SheetPresenter = {
  getRouteOptions: () => ({ presentation: 'transparentModal', animation: 'fade' }),
  Frame: SheetOverlay,
};

export const sheetPresenter = Platform.OS === 'ios' ? iosSheetPresenter : androidSheetPresenter;
