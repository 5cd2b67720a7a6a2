import type { NativeStackNavigationOptions } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

/** 'content' is as tall as its content; 'tall' fills the window. */
export type SheetSize = 'content' | 'tall';

export interface SheetFrameProps {
  size: SheetSize;
  children: ReactNode;
}

export interface SheetPresenter {
  getRouteOptions: (size: SheetSize, backgroundColor: string) => NativeStackNavigationOptions;
  /** Draws what the platform's sheet does not draw by itself. */
  Frame: ComponentType<SheetFrameProps>;
}
