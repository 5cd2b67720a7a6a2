import { useRouter } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services.ts';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import {
  formatProStatus,
  getAccountName,
  getAccountSubtitle,
  PRO_NAME,
  PRO_SUMMARY,
} from './accountText.ts';
import { PromoCodeRow } from './PromoCodeRow.tsx';
import { SignInButton } from './SignInButton.tsx';
import { useAccount, useActivePro } from './useAccount.ts';

/** The top of Settings. Renders nothing on a platform without accounts. */
export function AccountSection(): ReactNode {
  const router = useRouter();
  const canSignIn = useServices().account !== null;
  const account = useAccount();
  const pro = useActivePro();
  if (!canSignIn) return null;

  return (
    <>
      <SectionHeader title="Account" />
      <ListPanel>
        {account ? (
          <ListRow
            icon={UserRound}
            title={getAccountName(account)}
            subtitle={getAccountSubtitle(account)}
            onPress={() => router.navigate('/account')}
          />
        ) : (
          <Panel>
            <Text color="textSecondary">
              Sign in to keep Pro, promo codes and club membership on every device.
            </Text>
            <SignInButton />
          </Panel>
        )}
        <ListRow
          icon={Crown}
          iconColor="accentText"
          title={PRO_NAME}
          subtitle={pro ? formatProStatus(pro) : PRO_SUMMARY}
          onPress={() => router.navigate(pro ? '/account' : '/paywall')}
        />
        <PromoCodeRow />
      </ListPanel>
    </>
  );
}
