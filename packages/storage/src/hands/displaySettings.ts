import type { LocalValue } from '../localValues.ts';

/** 'classic' is a coloured rank and suit on white; 'solid' is white on the suit's colour. */
export type CardStyle = 'classic' | 'solid';

export interface DisplaySettings {
  cardStyle: CardStyle;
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
