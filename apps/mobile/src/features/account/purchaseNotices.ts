import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ComponentProps } from 'react';
import type { Notice } from '../../ui/Notice.tsx';

/** The explanation of each purchase or restore that ends without Pro. */
export const PURCHASE_NOTICES = {
  pending: {
    icon: Clock,
    color: 'info',
    title: 'Waiting for approval',
    message: 'Pro starts as soon as it’s approved.',
  },
  unconfirmed: {
    icon: CloudOff,
    color: 'info',
    title: 'Paid, but not confirmed yet',
    message: 'Pro starts as soon as we can confirm it. You won’t be charged again.',
  },
  cancelled: {
    icon: Info,
    color: 'textSecondary',
    title: 'Purchase cancelled',
    message: 'You haven’t been charged.',
  },
  refused: {
    icon: CircleAlert,
    color: 'loss',
    title: 'The purchase didn’t go through',
    message: 'Check your connection and payment method, then try again.',
  },
  ownedByAnotherAccount: {
    icon: CircleAlert,
    color: 'loss',
    title: 'Linked to another account',
    message: 'This subscription belongs to another account. Sign in with that one to use Pro.',
  },
  nothingToRestore: {
    icon: Info,
    color: 'textSecondary',
    title: 'Nothing to restore',
    message: 'This Apple Account has no active subscription.',
  },
  restoreFailed: {
    icon: CircleAlert,
    color: 'loss',
    title: 'Couldn’t restore',
    message: 'Check your connection and App Store sign-in, then try again.',
  },
} satisfies Record<string, ComponentProps<typeof Notice>>;

export type PurchaseNoticeName = keyof typeof PURCHASE_NOTICES;
