import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '../../ui/controls/Chip.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { AddHandChip } from '../hands/RecordHandControls.tsx';
import { SessionDrafts } from '../hands/SessionDrafts.tsx';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { NewQuickNoteSheet } from '../timeline/QuickNoteSheet.tsx';
import { RebuySheet } from '../timeline/RebuySheet.tsx';
import { Timeline } from '../timeline/Timeline.tsx';

export function SessionTimeline({ session }: SessionProps): ReactNode {
  const openSheet = useOpenSheet();
  return (
    <>
      <SectionHeader title="Timeline" />
      <Timeline session={session} />
      <SessionDrafts session={session} />
      <ChipGroup>
        <AddHandChip session={session} />
        <Chip
          icon={Plus}
          label="Rebuy"
          accessibilityLabel="Add rebuy"
          color="accentText"
          onPress={() => openSheet(<RebuySheet session={session} />)}
        />
        <Chip
          icon={Plus}
          label="Quick note"
          accessibilityLabel="Add quick note"
          color="accentText"
          onPress={() => openSheet(<NewQuickNoteSheet session={session} />)}
        />
      </ChipGroup>
    </>
  );
}
