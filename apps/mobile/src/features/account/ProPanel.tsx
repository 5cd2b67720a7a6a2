import type { ProEntitlement } from '@poker-journal/api/entitlements';
import { useRouter } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/Button.tsx';
import { ErrorMessage } from '../../ui/ErrorMessage.tsx';
import { IconBadge } from '../../ui/Icon.tsx';
import { Fill, Row } from '../../ui/layout/Row.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { RadialGlow } from '../../ui/RadialGlow.tsx';
import { Text } from '../../ui/Text.tsx';
import { applyOpacity, createStyles, useTheme } from '../../ui/theme.ts';
import { useAction } from '../../ui/useAction.ts';
import { formatProStatus, PLAN_NAMES, PRO_NAME, PRO_SUMMARY } from './accountText.ts';
import { useAccountServices, useActivePro } from './useAccount.ts';

function formatProSummary(pro: ProEntitlement): string {
  const source = pro.subscription ? PLAN_NAMES[pro.subscription.period] : 'Promo code';
  return `${source} · ${formatProStatus(pro)}`;
}

export function ProPanel(): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const { colors } = useTheme();
  const { entitlementService } = useAccountServices();
  const pro = useActivePro();
  const manageAction = useAction(() => entitlementService.manageSubscription(), {
    failureMessage: 'Couldn’t open your subscriptions. Check your connection and try again.',
  });
  const isPaymentDue = pro?.subscription?.status === 'grace_period';

  return (
    <Panel style={[styles.panel, pro && styles.activePanel]}>
      {pro && (
        <RadialGlow color={colors.accent} centerX={0} centerY={0} extent={0.7} opacity={0.22} />
      )}
      <Row gap="md">
        <IconBadge icon={Crown} color="accentText" size={44} />
        <Fill style={styles.text}>
          <Text variant="headline">{PRO_NAME}</Text>
          <Text variant="caption" color="textSecondary">
            {pro ? formatProSummary(pro) : PRO_SUMMARY}
          </Text>
        </Fill>
      </Row>
      {isPaymentDue && (
        <ErrorMessage message="Apple couldn’t renew your subscription. Update your payment method to keep Pro." />
      )}
      {pro?.subscription && (
        <Button
          label="Manage subscription"
          variant={isPaymentDue ? 'primary' : 'secondary'}
          size="small"
          isLoading={manageAction.isPending}
          onPress={manageAction.runOperation}
        />
      )}
      {!pro && (
        <Button label="See plans" size="small" onPress={() => router.navigate('/paywall')} />
      )}
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { overflow: 'hidden' },
  activePanel: { borderWidth: 1, borderColor: applyOpacity(colors.accent, 0.5) },
  text: { gap: 2 },
}));
