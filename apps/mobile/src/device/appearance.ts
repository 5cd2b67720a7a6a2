import type { ThemePreference } from '@poker-journal/storage/preferences';
import { Appearance } from 'react-native';

export function setColorScheme(scheme: ThemePreference): void {
  Appearance.setColorScheme(scheme === 'system' ? 'auto' : scheme);
}
