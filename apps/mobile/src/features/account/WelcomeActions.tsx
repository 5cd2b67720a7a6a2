import type { ReactNode } from 'react';
import { useServices } from '../../services/services.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { SignInButton } from './SignInButton.tsx';
import { useAccount } from './useAccount.ts';

export function WelcomeActions({ onContinue }: { onContinue: () => void }): ReactNode {
  const canSignIn = useServices().account !== null;
  const account = useAccount();

  if (!canSignIn) return <Button label="Use offline" onPress={onContinue} />;
  // The keychain keeps a sign-in through a reinstall and through Delete all data.
  if (account) {
    const label = account.name === null ? 'Continue' : `Continue as ${account.name}`;
    return <Button label={label} onPress={onContinue} />;
  }
  return (
    <>
      <SignInButton onSignedIn={() => onContinue()} />
      <Button label="Use offline" variant="secondary" onPress={onContinue} />
    </>
  );
}
