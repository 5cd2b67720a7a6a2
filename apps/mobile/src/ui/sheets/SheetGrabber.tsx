import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius } from '../theme.ts';

export function SheetGrabber(): ReactNode {
  const styles = useStyles();
  return <View style={styles.grabber} />;
}

const useStyles = createStyles(({ colors }) => ({
  grabber: {
    position: 'absolute',
    top: 7,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
}));
