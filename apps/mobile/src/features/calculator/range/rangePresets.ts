import { RANDOM_RANGE_NOTATION } from '@poker-journal/poker/ranges/notation';

export const RANGE_PRESETS = [
  { label: 'Random', notation: RANDOM_RANGE_NOTATION },
  { label: 'Premium', notation: 'JJ+, AK' },
  { label: 'Tight', notation: '77+, ATs+, KTs+, QTs+, JTs, AJo+, KQo' },
  {
    label: 'Loose',
    notation: '22+, A2s+, K5s+, Q8s+, J8s+, 64s-T8s, 54s-T9s, A7o+, K9o+, Q9o+, J9o+, T9o',
  },
  { label: 'Pairs', notation: '22+' },
  { label: 'Broadway', notation: 'TT+, AT+, KT+, QT+, JT' },
  { label: 'Any ace', notation: 'AA, Ax' },
  { label: 'Suited connectors', notation: '54s-AKs' },
];
