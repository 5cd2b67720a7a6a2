import type { AmountUnit } from '@poker-journal/api/amountUnit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../ui/controls/Touchable.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { Row } from '../../../ui/layout/Row.tsx';
import { RowDivider } from '../../../ui/lists/ListPanel.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles, radius, spacing } from '../../../ui/theme.ts';
import { DecisionStats } from '../../hands/DecisionStats.tsx';
import { STREET_NAMES } from '../../hands/descriptions.ts';
import { formatRating } from '../ratings.ts';
import { AnalysisParagraph } from './AnalysisParagraph.tsx';
import { DecisionAdvice } from './DecisionAdvice.tsx';
import { RatingBadge } from './RatingBadge.tsx';
import type { StreetReview } from './streetReviews.ts';

interface StreetSectionProps {
  review: StreetReview;
  unit: AmountUnit;
  isRunning: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

export function StreetSection(props: StreetSectionProps): ReactNode {
  return (
    <>
      <StreetHeader {...props} />
      {props.isExpanded && <StreetBody {...props} />}
    </>
  );
}

function StreetHeader({ review, unit, isExpanded, onToggle }: StreetSectionProps): ReactNode {
  const styles = useStyles();
  const { street, actionSummary, decisions, reviews } = review;
  const labelParts = [STREET_NAMES[street], actionSummary];
  if (reviews.length > 0) labelParts.push(formatRating(reviews, unit));
  return (
    <Touchable
      label={labelParts.join(', ')}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.header}
    >
      <RowDivider />
      <View style={styles.titles}>
        <Text weight="semibold" style={styles.streetName}>
          {STREET_NAMES[street]}
        </Text>
        {!(isExpanded && decisions.length > 1) && (
          <Text color="textSecondary">{actionSummary}</Text>
        )}
      </View>
      <RatingBadge reviews={reviews} unit={unit} />
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
    </Touchable>
  );
}

function StreetBody({ review, unit, isRunning }: StreetSectionProps): ReactNode {
  const styles = useStyles();
  const { decisions, text } = review;
  return (
    <View style={styles.body}>
      {decisions.map((decision) => (
        <Fragment key={decision.metrics.actionIndex}>
          {decisions.length > 1 && (
            <Row style={styles.decisionHeading}>
              <Text weight="medium">{decision.actionLabel}</Text>
              {decision.review && <RatingBadge reviews={[decision.review]} unit={unit} />}
            </Row>
          )}
          <DecisionStats metrics={decision.metrics} />
        </Fragment>
      ))}
      {isRunning && (
        <View aria-hidden style={styles.skeleton}>
          <View style={styles.skeletonLine} />
          <View style={[styles.skeletonLine, styles.lastSkeletonLine]} />
        </View>
      )}
      {text?.split('\n\n').map((paragraph, index) => (
        <AnalysisParagraph key={index} text={paragraph} />
      ))}
      {decisions.map((decision) => (
        <DecisionAdvice
          key={decision.metrics.actionIndex}
          decision={decision}
          isOnlyDecision={decisions.length === 1}
          unit={unit}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  streetName: { minWidth: 58 },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  decisionHeading: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  skeleton: { gap: 10, paddingVertical: spacing.xs },
  skeletonLine: { height: 12, borderRadius: radius.pill, backgroundColor: colors.surfaceRaised },
  lastSkeletonLine: { width: '60%' },
}));
