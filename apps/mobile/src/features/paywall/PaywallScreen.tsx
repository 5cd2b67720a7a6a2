import type { SubscriptionPeriod } from '@poker-journal/api/subscriptionProducts';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/services.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { useActivePro } from '../account/useAccount.ts';
import { PaywallFooter } from './PaywallFooter.tsx';
import { PaywallLayout } from './PaywallLayout.tsx';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker.tsx';
import { ProConfirmation } from './ProConfirmation.tsx';
import { usePlans } from './usePlans.ts';
import { usePurchaseFlow } from './usePurchaseFlow.tsx';

/** Shows the success state however Pro arrives: purchase, approval, restore, code or sign-in. */
export function PaywallScreen(): ReactNode {
  const pro = useActivePro();
  return pro ? <ProConfirmation pro={pro} /> : <ProOffer />;
}

function ProOffer(): ReactNode {
  const { playHaptic } = useServices();
  const { plans, hasFailed, reloadPlans } = usePlans();
  const flow = usePurchaseFlow();
  const [selectedPeriod, setSelectedPeriod] = useState<SubscriptionPeriod>();
  const selectedPlan = plans?.find(({ period }) => period === selectedPeriod) ?? plans?.[0];

  function handleSelect(period: SubscriptionPeriod): void {
    playHaptic('selection');
    setSelectedPeriod(period);
  }

  return (
    <PaywallLayout
      icon={Cloud}
      title={'Your journal on\nevery device'}
      footer={<PaywallFooter plan={selectedPlan} flow={flow} />}
      hasNotice={flow.noticeName !== null}
    >
      {plans && (
        <PlanPicker plans={plans} selectedPeriod={selectedPlan?.period} onSelect={handleSelect} />
      )}
      {!plans && !hasFailed && <PlanPickerSkeleton />}
      {hasFailed && (
        <Notice
          icon={CloudOff}
          color="info"
          title="Couldn’t load the prices"
          message="Check your connection to the App Store."
        >
          <Button label="Try again" size="small" onPress={reloadPlans} />
        </Notice>
      )}
    </PaywallLayout>
  );
}
