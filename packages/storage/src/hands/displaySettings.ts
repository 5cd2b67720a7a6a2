import type { LocalValue } from '../localValues.ts';

export interface DisplaySettings {
  cardStyle: 'classic' | 'solid';
  isFourColor: boolean;
  units: 'money' | 'bb';
  arePositionsShown: boolean;
  areNotesShown: boolean;
}

export const DISPLAY_SETTINGS: LocalValue<DisplaySettings> = {
  key: 'display_settings',
  defaultValue: {
    cardStyle: 'classic',
    isFourColor: true,
    units: 'money',
    arePositionsShown: true,
    areNotesShown: true,
  },
};
