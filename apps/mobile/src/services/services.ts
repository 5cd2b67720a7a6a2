import type { ApiClient } from '@poker-journal/api/client';
import type { InputFile, OutputFile } from '@poker-journal/journal/textFile';
import type { WorkletRunner } from '@poker-journal/poker/equity/equity';
import type { SqliteConnection } from '@poker-journal/storage/database/dialect';
import type { ThemePreference } from '@poker-journal/storage/preferences';
import type { SecureStorage } from '@poker-journal/storage/secureStorage';
import type { SyncCrypto } from '@poker-journal/storage/sync/keyRecord';
import { createContext, use, type ComponentType } from 'react';
import type { AccountServices } from './account.ts';
import type { DateTimePickerProps } from './dateTimePicker.ts';
import type { NetworkService } from './network.ts';
import type { SheetPresenter } from './sheetPresenter.ts';
import type { SpeechRecognizer } from './speechRecognizer.ts';

export type HapticKind = 'selection' | 'success' | 'error';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Everything that the app needs from its platform. An entry point hands it to App. */
export interface Services {
  openDatabase: () => Promise<SqliteConnection>;
  secureStorage: SecureStorage;
  api: ApiClient;
  network: NetworkService;
  /** Null on a platform without sign-in, purchases and sync. */
  account: AccountServices | null;
  /** Returns byteCount bytes from a cryptographically secure generator. */
  getRandomBytes: (byteCount: number) => Uint8Array;
  /** Derives a key from the sync passphrase. */
  deriveKey: SyncCrypto['deriveKey'];
  /** Returns a random UUID. */
  createId: () => string;
  getNow: () => number;
  uses24HourClock: boolean;
  /** The weekday that starts a calendar's week. 0 is Sunday. */
  firstWeekdayIndex: number;
  playHaptic: (kind: HapticKind) => void;
  /** Runs equity calculations off the main thread. */
  runWorklet: WorkletRunner;
  /** Shows the platform's alert, and resolves with whether the player confirmed. */
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  /** Makes native alerts, pickers and sheets follow the theme preference. */
  setColorScheme: (scheme: ThemePreference) => void;
  /** Opens the platform's share sheet. Resolves when it closes, shared or not. */
  shareText: (text: string) => Promise<void>;
  /** Like shareText, for a file. */
  shareFile: (file: OutputFile) => Promise<void>;
  /** Opens the platform's file picker. Resolves with null if the player cancels. */
  pickFile: () => Promise<InputFile | null>;
  hideSplashScreen: () => void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  sheetPresenter: SheetPresenter;
  speechRecognizer: SpeechRecognizer;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
