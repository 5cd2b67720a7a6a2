import type { DateTimePickerProps } from '@poker-journal/mobile/services/dateTimePicker.ts';
import { FONT_FAMILIES, radius, spacing, useTheme } from '@poker-journal/mobile/ui/theme.ts';
import type { ReactNode } from 'react';
import { applyPickerText, formatPickerText } from '../fakes/FakeDateTimePicker.tsx';

export function PreviewDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <input
      aria-label={props.label}
      type={props.mode === 'date' ? 'date' : 'datetime-local'}
      defaultValue={formatPickerText(props)}
      onChange={({ target }) => applyPickerText(props, target.value)}
      style={{
        padding: spacing.lg,
        border: 'none',
        borderRadius: radius.control,
        backgroundColor: colors.surfaceRaised,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: FONT_FAMILIES.semibold,
        fontSize: 20,
      }}
    />
  );
}
