import type { Account } from '@poker-journal/api/accounts';
import type { ReactNode } from 'react';
import { useClose } from '../../ui/layout/useClose.ts';
import { Sheet } from '../../ui/sheets/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { SignInButton } from './SignInButton.tsx';

interface SignInSheetProps {
  /** Called after the sheet closes. Without it the sheet stays open for its parent to replace. */
  onSignedIn?: (account: Account) => void;
}

export function SignInSheet({ onSignedIn }: SignInSheetProps): ReactNode {
  const closeSheet = useClose();

  function handleSignedIn(account: Account): void {
    if (!onSignedIn) return;
    closeSheet();
    onSignedIn(account);
  }

  return (
    <Sheet title="Sign in to continue" footer={<SignInButton onSignedIn={handleSignedIn} />}>
      <Text color="textSecondary">
        Pro and promo codes belong to your account, so they follow you to every device. Your journal
        syncs only if you turn that on.
      </Text>
    </Sheet>
  );
}
