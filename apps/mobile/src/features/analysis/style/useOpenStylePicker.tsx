import { LAST_ANALYSIS_STYLE } from '@poker-journal/storage/analyses/analysisPreferences';
import type { HandRecord } from '@poker-journal/storage/hands/handRecords';
import { useLocalValue } from '../../../data/localValues.ts';
import { useOpenSheet } from '../../../ui/sheets/useOpenSheet.ts';
import { StylePickerSheet } from './StylePickerSheet.tsx';

/** Returns the function that opens the style picker, or null if hero made no decision to review. */
export function useOpenStylePicker(
  record: HandRecord,
  onQueued: (analysisId: string) => void,
): (() => void) | null {
  const openSheet = useOpenSheet();
  const lastStyle = useLocalValue(LAST_ANALYSIS_STYLE) ?? LAST_ANALYSIS_STYLE.defaultValue;
  const { actions, setup } = record.hand.play;
  if (!actions.some(({ seatIndex }) => seatIndex === setup.heroSeatIndex)) return null;
  return () =>
    openSheet(<StylePickerSheet record={record} initialStyle={lastStyle} onQueued={onQueued} />);
}
