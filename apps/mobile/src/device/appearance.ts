import { Appearance } from 'react-native';

export function setColorScheme(scheme: 'system' | 'dark' | 'light'): void {
  Appearance.setColorScheme(scheme === 'system' ? 'auto' : scheme);
}
