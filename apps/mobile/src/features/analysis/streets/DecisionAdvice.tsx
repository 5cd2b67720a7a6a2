import type { AmountUnit } from '@poker-journal/api/amountUnit';
import { formatChoice } from '@poker-journal/api/choice';
import { getTag } from '@poker-journal/journal/tags/catalogue';
import type { LucideIcon } from 'lucide-react-native';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../ui/Icon.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles, radius, spacing, type ColorName } from '../../../ui/theme.ts';
import type { ReviewedDecision } from './streetReviews.ts';

interface DecisionAdviceProps {
  decision: ReviewedDecision;
  /** False if hero made another decision on the same street. */
  isOnlyDecision: boolean;
  unit: AmountUnit;
}

/** The advice that comes from a tag, the better play, and the range behind a mistake. */
export function DecisionAdvice({ decision, isOnlyDecision, unit }: DecisionAdviceProps): ReactNode {
  const styles = useStyles();
  if (!decision.review) return null;
  const { rating, assumedRange, tagAdvice } = decision.review;
  const recommendation = formatChoice(decision.review.recommendation, unit);
  const hasBetterPlay = rating !== 'good' && recommendation !== decision.actionLabel;
  if (!hasBetterPlay && assumedRange === null && tagAdvice === null) return null;

  const comparison = isOnlyDecision ? 'Better play' : `Better than ${decision.actionLabel}`;
  return (
    <View style={styles.callout}>
      {tagAdvice && (
        <AdviceLine
          icon={Tag}
          color="accentText"
          text={tagAdvice.text}
          boldText={getTag(tagAdvice.tagId).label}
        />
      )}
      {hasBetterPlay && (
        <AdviceLine
          icon={Lightbulb}
          color="profit"
          text={`${comparison}: ${recommendation}`}
          boldText={recommendation}
        />
      )}
      {assumedRange !== null && (
        <AdviceLine
          icon={Grid3x3}
          color="info"
          text={`Assumed range\n${assumedRange}`}
          boldText="Assumed range"
        />
      )}
    </View>
  );
}

interface AdviceLineProps {
  icon: LucideIcon;
  color: ColorName;
  text: string;
  /** Its first occurrence in text is bold. */
  boldText: string;
}

function AdviceLine({ icon, color, text, boldText }: AdviceLineProps): ReactNode {
  const styles = useStyles();
  const [prefix, ...suffixParts] = text.split(boldText);
  return (
    <View style={styles.line}>
      <Icon icon={icon} color={color} size={18} />
      <Text variant="caption" weight="regular" style={styles.text}>
        {prefix}
        {suffixParts.length > 0 && (
          <Text variant="caption" weight="semibold">
            {boldText}
          </Text>
        )}
        {suffixParts.join(boldText)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  callout: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.small,
    backgroundColor: colors.surfaceRaised,
  },
  line: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
}));
