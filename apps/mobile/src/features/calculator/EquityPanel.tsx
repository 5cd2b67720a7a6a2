import type { CallAssessment } from '@poker-journal/poker/equity/calculation';
import type { CalculationDraft } from '@poker-journal/poker/equity/calculationDraft';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChangeAnnouncer } from '../../ui/ChangeAnnouncer.tsx';
import { Row } from '../../ui/layout/Row.tsx';
import { Meter, ProgressBar } from '../../ui/Meter.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { formatOpposition, formatPrecision, formatShare } from './calculatorText.ts';
import { VERDICT_APPEARANCES } from './CallVerdictPanel.tsx';
import type { EquityState } from './useEquity.ts';
import { usePanelPadding } from './usePanelPadding.ts';

interface EquityPanelProps {
  draft: CalculationDraft;
  equity: EquityState;
  assessment: CallAssessment | null;
}

function listDetailLines({ draft, equity }: EquityPanelProps): string[] {
  if (equity.status === 'running') return ['Calculating…'];
  if (equity.status === 'done') {
    return [`Tie ${formatShare(equity.result.tieProbability)}`, formatPrecision(equity.result)];
  }
  return [draft.heroCards.length < 2 ? 'Pick your two cards' : 'Pick all three flop cards'];
}

/** Centered under the marker, unless that would cross the left edge. potOdds is at most 0.5. */
function PotOddsLabel({ potOdds }: { potOdds: number }): ReactNode {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      style={[styles.potOdds, { minWidth: `${2 * potOdds * 100}%` }]}
    >
      {`Pot odds ${formatShare(potOdds)}`}
    </Text>
  );
}

export function EquityPanel(props: EquityPanelProps): ReactNode {
  const { draft, equity, assessment } = props;
  const panelPadding = usePanelPadding();
  return (
    <Panel style={[styles.panel, panelPadding]}>
      <ChangeAnnouncer
        text={
          equity.status === 'done' ? `Your equity is ${formatShare(equity.result.equity)}` : null
        }
      />
      <View accessible>
        <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {`Your equity ${formatOpposition(draft.opponentNotations)}`}
        </Text>
        <Row style={styles.figures}>
          <Text variant="display" color={equity.status === 'done' ? 'text' : 'textSecondary'}>
            {equity.result ? formatShare(equity.result.equity) : '–'}
          </Text>
          <View style={styles.details}>
            {listDetailLines(props).map((line) => (
              <Text key={line} variant="caption" color="textSecondary" align="right">
                {line}
              </Text>
            ))}
          </View>
        </Row>
      </View>
      {equity.status === 'running' ? (
        <ProgressBar label="Calculating equity" fraction={equity.progress} />
      ) : (
        <Meter
          end={equity.result?.equity ?? 0}
          color={assessment ? VERDICT_APPEARANCES[assessment.verdict].color : 'info'}
          marker={assessment?.potOdds}
        />
      )}
      {assessment && <PotOddsLabel potOdds={assessment.potOdds} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  figures: { flexWrap: 'wrap', alignItems: 'flex-end', justifyContent: 'space-between', rowGap: 0 },
  potOdds: { alignSelf: 'flex-start', marginBottom: -spacing.xs },
  details: { flexGrow: 1, paddingBottom: 6 },
});
