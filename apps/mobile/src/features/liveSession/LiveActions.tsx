import Coins from 'lucide-react-native/icons/coins';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { ActionTile } from '../../ui/controls/ActionTile.tsx';
import { Row } from '../../ui/layout/Row.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { CalculatorTile } from '../calculator/CalculatorTile.tsx';
import { RecordHandButton } from '../hands/RecordHandControls.tsx';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { QuickTags } from '../tags/QuickTags.tsx';
import { SessionTagSheet } from '../tags/SessionTagSheet.tsx';
import { NewQuickNoteSheet } from '../timeline/QuickNoteSheet.tsx';
import { RebuySheet } from '../timeline/RebuySheet.tsx';

export function LiveActions({ session }: SessionProps): ReactNode {
  const openSheet = useOpenSheet();
  return (
    <>
      <QuickTags session={session} />
      <Row>
        <ActionTile
          icon={Coins}
          label="Rebuy"
          onPress={() => openSheet(<RebuySheet session={session} />)}
        />
        <ActionTile
          icon={Tag}
          label="Tag"
          onPress={() => openSheet(<SessionTagSheet session={session} />, 'tall')}
        />
        <ActionTile
          icon={StickyNote}
          label="Quick note"
          onPress={() => openSheet(<NewQuickNoteSheet session={session} />)}
        />
        <CalculatorTile />
      </Row>
      <RecordHandButton session={session} />
    </>
  );
}
