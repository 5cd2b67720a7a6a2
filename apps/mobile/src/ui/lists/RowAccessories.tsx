import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../Icon.tsx';
import { useTheme } from '../theme.ts';

export function RowChevron(): ReactNode {
  return <Icon icon={ChevronRight} color="textSecondary" size={18} />;
}

/** Decorative: the row sets aria-busy. */
export function RowSpinner(): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors.textSecondary} />;
}
