import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { SheetFrameProps, SheetPresenter } from '../services/sheetPresenter.ts';
import { SheetGrabber } from '../ui/sheets/SheetGrabber.tsx';
import { radius } from '../ui/theme.ts';

/** sheetGrabberVisible has no effect on Android. */
function SheetFrame({ children }: SheetFrameProps): ReactNode {
  return (
    <>
      {children}
      {Platform.OS === 'android' && <SheetGrabber />}
    </>
  );
}

export const sheetPresenter: SheetPresenter = {
  getRouteOptions: (size, backgroundColor) => ({
    presentation: 'formSheet',
    sheetAllowedDetents: size === 'content' ? 'fitToContents' : [1],
    sheetCornerRadius: radius.sheet,
    sheetGrabberVisible: true,
    contentStyle: { backgroundColor },
  }),
  Frame: SheetFrame,
};
