import type { Currency } from '@poker-journal/journal/currency';
import type { CallAssessment, CallVerdict } from '@poker-journal/poker/equity/calculation';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Equal from 'lucide-react-native/icons/equal';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText } from '../../ui/FittedText.tsx';
import { IconBadge } from '../../ui/Icon.tsx';
import { Fill, Row } from '../../ui/layout/Row.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { applyOpacity, useTheme, type ColorName } from '../../ui/theme.ts';
import { formatEv } from './calculatorText.ts';
import { usePanelPadding } from './usePanelPadding.ts';

export const VERDICT_APPEARANCES: Record<
  CallVerdict,
  { title: string; icon: LucideIcon; color: ColorName }
> = {
  profitable: { title: 'Calling makes money', icon: Check, color: 'profit' },
  unprofitable: { title: 'Calling loses money', icon: X, color: 'loss' },
  breakEven: { title: 'Calling breaks even', icon: Equal, color: 'info' },
  uncertain: { title: 'About break-even', icon: EqualApproximately, color: 'info' },
};

interface CallVerdictPanelProps {
  assessment: CallAssessment;
  currency: Currency;
  isRiver: boolean;
  /** True while assessment is that of the previous inputs. */
  isStale: boolean;
}

export function CallVerdictPanel({
  assessment,
  currency,
  isRiver,
  isStale,
}: CallVerdictPanelProps): ReactNode {
  const { title, icon, color: verdictColor } = VERDICT_APPEARANCES[assessment.verdict];
  const color = isStale ? 'textSecondary' : verdictColor;
  const backgroundColor = applyOpacity(useTheme().colors[color], 0.1);
  const panelPadding = usePanelPadding();
  return (
    <Panel accessible aria-busy={isStale} style={[styles.panel, panelPadding, { backgroundColor }]}>
      <IconBadge icon={icon} color={color} />
      <Fill>
        <Row>
          <Text weight="semibold" style={styles.title}>
            {isStale ? 'Updating…' : title}
          </Text>
          <View style={styles.ev}>
            <FittedText variant="title" color={color} align="right">
              {formatEv(assessment.ev, currency)}
            </FittedText>
          </View>
        </Row>
        <Row>
          <Fill>
            <Text variant="caption" color="textSecondary">
              {isRiver ? 'Compared with folding' : 'If there is no more betting'}
            </Text>
          </Fill>
          <Text variant="caption" color="textSecondary">
            EV
          </Text>
        </Row>
      </Fill>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
  ev: { flex: 1, minWidth: 96 },
});
