import type { Account } from '@poker-journal/api/accounts';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { useAction } from '../../ui/useAction.ts';
import { useAccountServices } from './useAccount.ts';

const FAILURE_MESSAGE =
  'Couldn’t sign in. Check your connection and try again. Your journal works without an account.';

export interface SignInButtonProps {
  onSignedIn?: (account: Account) => void;
}

export function SignInButton({ onSignedIn }: SignInButtonProps): ReactNode {
  const { playHaptic } = useServices();
  const { manager, AppleButton } = useAccountServices();

  async function signIn(): Promise<void> {
    const account = await manager.signIn();
    if (!account) return;
    playHaptic('success');
    onSignedIn?.(account);
  }
  const signInAction = useAction(signIn, { failureMessage: FAILURE_MESSAGE });

  // Apple's button has no loading state.
  if (signInAction.isPending) {
    return (
      <Button
        label="Signing in"
        variant="secondary"
        isLoading
        onPress={signInAction.runOperation}
      />
    );
  }
  return <AppleButton onPress={signInAction.runOperation} />;
}
