import { formatCount } from '@poker-journal/journal/numberFormat';
import type { SyncState } from '@poker-journal/storage/sync/syncStatus';
import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ColorName } from '../../ui/theme.ts';
import type { SyncSummary } from './useSync.ts';

export const CONNECTION_FAILURE_MESSAGE =
  'Couldn’t reach your cloud data. Check your connection and try again.';

/** Replaces the message of `off` while no vault is linked, as after a deletion completes. */
export const UNLINKED_MESSAGE = 'Your journal stays on this device until you turn sync on.';

interface StateDescription {
  icon: LucideIcon;
  color: ColorName;
  badgeLabel: string;
  title: string;
  message: string;
}

const WAITING = { icon: CloudOff, color: 'info', badgeLabel: 'Waiting' } as const;
const PAUSED = { icon: CirclePause, color: 'accentText', badgeLabel: 'Paused' } as const;
const FAILED = { icon: CloudAlert, color: 'loss', badgeLabel: 'Failed' } as const;

export const STATE_DESCRIPTIONS: Record<SyncState, StateDescription> = {
  off: {
    icon: CloudOff,
    color: 'textSecondary',
    badgeLabel: 'Off',
    title: 'Sync is off',
    message:
      'Your encrypted cloud data is kept. Changes you make now upload when you turn sync on.',
  },
  syncing: {
    icon: RefreshCw,
    color: 'info',
    badgeLabel: 'Syncing',
    title: 'Syncing',
    message: 'You can keep using the app. If you close it, sync picks up where it stopped.',
  },
  synced: {
    icon: CloudCheck,
    color: 'profit',
    badgeLabel: 'Synced',
    title: 'Up to date',
    message: 'To add a device, sign in on it, turn on Cloud sync and enter your passphrase.',
  },
  waiting: {
    ...WAITING,
    title: 'Waiting to connect',
    message: 'Everything is saved on this device, and syncs by itself once you’re back online.',
  },
  deletionPending: {
    ...WAITING,
    title: 'Waiting to delete',
    message: 'This device is erased. Your cloud data will be deleted once you’re back online.',
  },
  signedOut: {
    ...PAUSED,
    title: 'You’re signed out',
    message: 'Your journal is still on this device. Sign in to carry on syncing.',
  },
  proRequired: {
    ...PAUSED,
    title: 'Pro has ended',
    message: 'Your journal is still on this device. Your changes upload when you have Pro again.',
  },
  otherAccount: {
    ...PAUSED,
    title: 'Different account',
    message:
      'This journal was synced with another account. Nothing uploads to this one unless you say so.',
  },
  locked: {
    icon: Lock,
    color: 'accentText',
    badgeLabel: 'Locked',
    title: 'Sync is locked',
    message: 'This device needs your passphrase before it can sync again.',
  },
  cloudReset: {
    ...PAUSED,
    title: 'Cloud data was reset',
    message:
      'Another device deleted it. This one still has your journal, which you can upload or erase.',
  },
  updateRequired: {
    icon: CloudAlert,
    color: 'accentText',
    badgeLabel: 'Update',
    title: 'Update the app',
    message:
      'Some changes came from a newer version of Poker Journal. They’ll appear here once you update.',
  },
  corruptBatch: {
    ...FAILED,
    title: 'Some changes are missing',
    message:
      'Part of your cloud data is damaged; the rest still syncs. To repair it, reset cloud data, then upload from each device.',
  },
  vaultFull: {
    ...FAILED,
    title: 'Cloud storage is full',
    message: 'Reset your cloud data to clear its old changes, then upload this journal again.',
  },
  failed: {
    ...FAILED,
    title: 'Sync failed',
    message: 'Nothing is lost. Try again in a moment, and check that this device has free storage.',
  },
};

function formatProgress(fraction: number): string {
  return `${Math.floor(fraction * 100)}%`;
}

/** Returns "Synced", "Syncing 40%" or "Waiting · 3". */
export function formatBadgeLabel({ state, progress, pendingCount }: SyncSummary): string {
  const { badgeLabel } = STATE_DESCRIPTIONS[state];
  if (progress) return `${badgeLabel} ${formatProgress(progress.fraction)}`;
  return state === 'waiting' && pendingCount > 0 ? `${badgeLabel} · ${pendingCount}` : badgeLabel;
}

/** Returns "Downloading 40%" or "3 changes to upload", or undefined if nothing is pending. */
export function formatSyncDetail({ progress, pendingCount }: SyncSummary): string | undefined {
  if (progress) {
    const verb = progress.direction === 'upload' ? 'Uploading' : 'Downloading';
    return `${verb} ${formatProgress(progress.fraction)}`;
  }
  return pendingCount > 0 ? `${formatCount(pendingCount, 'change')} to upload` : undefined;
}
