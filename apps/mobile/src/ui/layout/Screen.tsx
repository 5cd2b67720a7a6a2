import type { ReactNode } from 'react';
import { useTheme } from '../theme.ts';
import { useScreenInsets } from './insets.ts';
import { Fill } from './Row.tsx';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody.tsx';

interface ScreenProps extends ScreenBodyProps {
  /** Stays at the top while children scroll: a Header or a LargeHeader. */
  header?: ReactNode;
  /** Drawn behind everything, the status bar included. */
  background?: ReactNode;
}

/** Handles the safe area, scrolling, the keyboard and toasts. */
export function Screen({ header, background, ...bodyProps }: ScreenProps): ReactNode {
  const backgroundColor = useTheme().colors.background;
  const { top, left, right } = useScreenInsets();
  return (
    <Fill style={{ backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {background}
      {header}
      <ScreenBody {...bodyProps} backgroundColor={backgroundColor} />
    </Fill>
  );
}
