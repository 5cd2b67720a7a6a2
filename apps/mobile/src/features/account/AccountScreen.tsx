import type { Account } from '@poker-journal/api/accounts';
import { formatPromoCode } from '@poker-journal/api/promoCodes';
import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { AccountActions } from './AccountActions.tsx';
import { getAccountName, getAccountSubtitle } from './accountText.ts';
import { Avatar } from './Avatar.tsx';
import { ClubCard } from './ClubCard.tsx';
import { PromoCodeRow } from './PromoCodeRow.tsx';
import { ProPanel } from './ProPanel.tsx';
import { RestoreRow } from './RestoreRow.tsx';
import { useAccount, useAccountServices } from './useAccount.ts';

export function AccountScreen(): ReactNode {
  const router = useRouter();
  const { entitlementService } = useAccountServices();
  const account = useAccount();

  useEffect(() => {
    void entitlementService.getEntitlements();
  }, [entitlementService]);

  // Covers signing out here, and an account that was deleted on another device.
  useFocusEffect(
    useCallback(() => {
      if (!account) router.dismissTo('/settings');
    }, [account, router]),
  );

  return (
    <Screen header={<Header title="Account" />}>
      {account && <AccountContent account={account} />}
    </Screen>
  );
}

function AccountContent({ account }: { account: Account }): ReactNode {
  const { clubs, promoCodes } = account.entitlements;
  return (
    <>
      <View style={styles.profile}>
        <Avatar name={account.name} />
        <View style={styles.profileText}>
          <Text variant="title" align="center">
            {getAccountName(account)}
          </Text>
          <Text color="textSecondary" align="center">
            {getAccountSubtitle(account)}
          </Text>
        </View>
      </View>
      <ProPanel />
      {clubs.map((club) => (
        <ClubCard key={club.name} club={club} />
      ))}
      <ListPanel>
        <PromoCodeRow />
        <RestoreRow />
      </ListPanel>
      <AccountActions />
      {promoCodes.length > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {['Redeemed codes', ...promoCodes.map(formatPromoCode)].join('\n')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  profileText: { alignSelf: 'stretch', gap: 2 },
});
