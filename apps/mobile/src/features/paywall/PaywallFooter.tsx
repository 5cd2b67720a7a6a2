import type { SubscriptionPlan } from '@poker-journal/storage/account/subscriptionPlans';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Linking, StyleSheet, View } from 'react-native';
import { Button, TextButton } from '../../ui/controls/Button.tsx';
import { Row } from '../../ui/layout/Row.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { Text } from '../../ui/Text.tsx';
import { useAction } from '../../ui/useAction.ts';
import { PromoCodeSheet } from '../account/PromoCodeSheet.tsx';
import { PURCHASE_NOTICES, type PurchaseNoticeName } from '../account/purchaseNotices.ts';
import { PrivacySheet } from './PrivacySheet.tsx';
import type { PurchaseFlow } from './usePurchaseFlow.tsx';

/** Apple's standard licence agreement. */
const TERMS_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';
const LINK_STYLE = { variant: 'caption', color: 'text' } as const;

interface PaywallFooterProps {
  /** Undefined until the prices have loaded. */
  plan: SubscriptionPlan | undefined;
  flow: PurchaseFlow;
}

export function PaywallFooter({ plan, flow }: PaywallFooterProps): ReactNode {
  const openSheet = useOpenSheet();
  const termsAction = useAction(() => Linking.openURL(TERMS_URL), {
    failureMessage: 'Couldn’t open your browser. The terms are at apple.com/legal.',
  });
  const isBusy = flow.isPurchasing || flow.isRestoring;

  return (
    <>
      {flow.noticeName && <PurchaseNotice name={flow.noticeName} />}
      {flow.noticeName === 'unconfirmed' ? (
        <Button label="Check again" isLoading={isBusy} onPress={flow.confirmPurchase} />
      ) : (
        <Button
          label={flow.isRestoring ? 'Restoring' : 'Get Pro'}
          isDisabled={!plan}
          isLoading={isBusy}
          onPress={() => plan && flow.startPurchase(plan.period)}
        />
      )}
      <View>
        <Text variant="caption" color="textSecondary" align="center">
          {plan
            ? `Renews at ${plan.displayPrice} a ${plan.period} until you cancel.`
            : 'Renews until you cancel.'}
        </Text>
        <Row style={styles.links}>
          <TextButton
            {...LINK_STYLE}
            label="Restore"
            isDisabled={isBusy}
            onPress={flow.startRestore}
          />
          <TextButton
            {...LINK_STYLE}
            label="Promo code"
            isDisabled={isBusy}
            onPress={() => openSheet(<PromoCodeSheet />)}
          />
          <TextButton {...LINK_STYLE} label="Terms" onPress={termsAction.runOperation} />
          <TextButton
            {...LINK_STYLE}
            label="Privacy"
            onPress={() => openSheet(<PrivacySheet />, 'tall')}
          />
        </Row>
      </View>
    </>
  );
}

function PurchaseNotice({ name }: { name: PurchaseNoticeName }): ReactNode {
  const notice = PURCHASE_NOTICES[name];
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${notice.title}. ${notice.message}`);
  }, [notice]);
  return <Notice {...notice} />;
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'space-around' },
});
