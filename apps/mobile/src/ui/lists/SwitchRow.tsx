import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { applyOpacity, THEMES, useTheme } from '../theme.ts';
import { ListRow, type ListRowProps } from './ListRow.tsx';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: applyOpacity(colors.textSecondary, 0.5), true: colors.profit }}
          thumbColor={THEMES.light.colors.surface}
        />
      }
    />
  );
}
