import type { PromoGrant } from '@poker-journal/api/promoCodes';
import { formatCount } from '@poker-journal/journal/numberFormat';
import { getUserMessage } from '@poker-journal/journal/ruleError';
import Crown from 'lucide-react-native/icons/crown';
import Ticket from 'lucide-react-native/icons/ticket';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/services.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { TextField } from '../../ui/controls/TextField.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { useClose } from '../../ui/layout/useClose.ts';
import { useDiscardGuard } from '../../ui/layout/useDiscardGuard.ts';
import { Sheet } from '../../ui/sheets/Sheet.tsx';
import { useAction } from '../../ui/useAction.ts';
import { SignInSheet } from './SignInSheet.tsx';
import { useAccount, useAccountServices } from './useAccount.ts';

const FAILURE_MESSAGE = 'Couldn’t check the code. Check your connection and try again.';

/** One sheet with three steps: sign in if needed, enter the code, see what it granted. */
export function PromoCodeSheet(): ReactNode {
  const account = useAccount();
  const [grant, setGrant] = useState<PromoGrant | null>(null);
  if (!account) return <SignInSheet />;
  return grant ? <GrantStep grant={grant} /> : <CodeStep onRedeemed={setGrant} />;
}

function CodeStep({ onRedeemed }: { onRedeemed: (grant: PromoGrant) => void }): ReactNode {
  const { playHaptic } = useServices();
  const { entitlementService } = useAccountServices();
  const [codeText, setCodeText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  useDiscardGuard(codeText !== '');

  const redeemAction = useAction(async () => {
    try {
      onRedeemed(await entitlementService.redeemPromo(codeText));
      playHaptic('success');
    } catch (error) {
      setErrorMessage(getUserMessage(error, FAILURE_MESSAGE));
      playHaptic('error');
    }
  });

  function handleChangeText(text: string): void {
    setCodeText(text);
    setErrorMessage(undefined);
  }

  return (
    <Sheet
      title="Promo code"
      subtitle="A code gives you Pro or a club membership."
      footer={
        <Button
          label="Redeem"
          isDisabled={codeText === ''}
          isLoading={redeemAction.isPending}
          onPress={redeemAction.runOperation}
        />
      }
    >
      <TextField
        label="Code"
        icon={Ticket}
        placeholder="XXXX-XXXX-XXXX"
        value={codeText}
        error={errorMessage}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
        onChangeText={handleChangeText}
        onSubmitEditing={() => redeemAction.runOperation()}
      />
    </Sheet>
  );
}

function GrantStep({ grant }: { grant: PromoGrant }): ReactNode {
  const closeSheet = useClose();
  return (
    <Sheet title="Code redeemed" footer={<Button label="Done" onPress={closeSheet} />}>
      {grant.entitlement === 'pro' ? (
        <EmptyState
          icon={Crown}
          title={`${formatCount(grant.dayCount, 'day')} of Pro`}
          message="Added to your account, for every device you sign in on."
        />
      ) : (
        <EmptyState
          icon={UsersRound}
          title={`Welcome to ${grant.clubName}`}
          message="You’ll find your membership in Account."
        />
      )}
    </Sheet>
  );
}
