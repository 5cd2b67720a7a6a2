import type { ProEntitlement } from '@poker-journal/api/entitlements';
import type { SubscriptionPeriod } from '@poker-journal/api/subscriptionProducts';
import Check from 'lucide-react-native/icons/check';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Crown from 'lucide-react-native/icons/crown';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/services.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { useClose } from '../../ui/layout/useClose.ts';
import { Notice } from '../../ui/Notice.tsx';
import { formatProStatus } from '../account/accountText.ts';
import { useActivePro } from '../account/useAccount.ts';
import { PaywallFooter } from './PaywallFooter.tsx';
import { PaywallLayout } from './PaywallLayout.tsx';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker.tsx';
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

function ProConfirmation({ pro }: { pro: ProEntitlement }): ReactNode {
  const closeScreen = useClose();
  return (
    <PaywallLayout
      icon={Crown}
      title="Welcome to Pro"
      footer={<Button label="Done" onPress={closeScreen} />}
    >
      <Notice
        icon={Check}
        color="profit"
        title={formatProStatus(pro)}
        message="Turn on Cloud sync in Settings to start."
      />
    </PaywallLayout>
  );
}
