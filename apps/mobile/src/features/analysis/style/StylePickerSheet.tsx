import {
  ANALYSIS_LENGTHS,
  PERSPECTIVES,
  type AnalysisLength,
  type AnalysisStyle,
  type Perspective,
} from '@poker-journal/api/analysis';
import { requestAnalysis } from '@poker-journal/storage/analyses/analysisRequests';
import type { HandRecord } from '@poker-journal/storage/hands/handRecords';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Sigma from 'lucide-react-native/icons/sigma';
import { useState, type ReactNode } from 'react';
import { useStore } from '../../../data/store.ts';
import { useServices } from '../../../services/services.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl.tsx';
import { useClose } from '../../../ui/layout/useClose.ts';
import { OptionList } from '../../../ui/sheets/OptionSheet.tsx';
import { Sheet, SheetRows } from '../../../ui/sheets/Sheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useAction } from '../../../ui/useAction.ts';
import { loadHandMetrics } from '../../hands/queries.ts';
import { ProviderConsentRow } from './ProviderConsentRow.tsx';
import { LENGTH_NAMES, PERSPECTIVE_NAMES } from './styleNames.ts';

const PERSPECTIVE_DETAILS: Record<Perspective, { icon: LucideIcon; subtitle: string }> = {
  coach: { icon: GraduationCap, subtitle: 'What to do, and why' },
  opponent: { icon: Eye, subtitle: 'What your line tells the table' },
  math: { icon: Sigma, subtitle: 'Odds and equity, with the working' },
};

const LENGTH_DESCRIPTIONS: Record<AnalysisLength, string> = {
  brief: 'A sentence or two for each street',
  standard: 'The reasoning behind each decision',
  deep: 'Adds ranges and the other plays you had',
};

const LENGTH_OPTIONS = ANALYSIS_LENGTHS.map((value) => ({ value, label: LENGTH_NAMES[value] }));

interface StylePickerSheetProps {
  record: HandRecord;
  initialStyle: AnalysisStyle;
  /** Called after the sheet has closed. */
  onQueued: (analysisId: string) => void;
}

export function StylePickerSheet({
  record,
  initialStyle,
  onQueued,
}: StylePickerSheetProps): ReactNode {
  const store = useStore();
  const { playHaptic, runWorklet } = useServices();
  const closeSheet = useClose();
  const [perspective, setPerspective] = useState(initialStyle.perspective);
  const [length, setLength] = useState(initialStyle.length);

  const submitAction = useAction(async () => {
    const metrics = await loadHandMetrics(store, record, runWorklet);
    const analysisId = await requestAnalysis(store, record, metrics, { perspective, length });
    playHaptic('success');
    closeSheet();
    onQueued(analysisId);
  });

  return (
    <Sheet
      title="Analysis style"
      subtitle="Sends the hand and your recent tags to our server, which keeps neither."
      footer={
        <Button
          label="Run analysis"
          isLoading={submitAction.isPending}
          onPress={submitAction.runOperation}
        />
      }
    >
      <SheetRows>
        <OptionList
          options={PERSPECTIVES.map((value) => ({
            ...PERSPECTIVE_DETAILS[value],
            value,
            label: PERSPECTIVE_NAMES[value],
            iconColor: value === perspective ? 'accentText' : 'textSecondary',
          }))}
          selectedValue={perspective}
          onSelect={setPerspective}
        />
      </SheetRows>
      <SegmentedControl
        label="Length"
        options={LENGTH_OPTIONS}
        value={length}
        onChange={setLength}
        isOnSurface
      />
      <Text variant="caption" color="textSecondary" align="center">
        {LENGTH_DESCRIPTIONS[length]}
      </Text>
      <ProviderConsentRow />
    </Sheet>
  );
}
