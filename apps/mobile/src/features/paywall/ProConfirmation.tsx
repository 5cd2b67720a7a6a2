import type { ProEntitlement } from '@poker-journal/api/entitlements';
import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/Button.tsx';
import { useClose } from '../../ui/layout/useClose.ts';
import { Notice } from '../../ui/Notice.tsx';
import { formatProStatus } from '../account/accountText.ts';
import { useSyncToggle } from '../sync/useSyncToggle.ts';
import { PaywallLayout } from './PaywallLayout.tsx';

export function ProConfirmation({ pro }: { pro: ProEntitlement }): ReactNode {
  return (
    <PaywallLayout icon={Crown} title="Welcome to Pro" footer={<ConfirmationFooter />}>
      <Notice icon={Check} color="profit" title="Pro is active" message={formatProStatus(pro)} />
    </PaywallLayout>
  );
}

function ConfirmationFooter(): ReactNode {
  const closeScreen = useClose();
  const syncToggle = useSyncToggle();

  function enableSync(): void {
    closeScreen();
    syncToggle.setEnabled(true);
  }

  if (syncToggle.isEnabled) return <Button label="Done" onPress={closeScreen} />;
  return (
    <>
      <Button label="Start syncing" onPress={enableSync} />
      <Button label="Not now" variant="secondary" onPress={closeScreen} />
    </>
  );
}
