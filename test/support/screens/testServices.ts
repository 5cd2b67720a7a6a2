import { randomUUID } from 'node:crypto';
import { sheetPresenter } from '@poker-journal/mobile/device/sheetPresenter.tsx';
import type { Services } from '@poker-journal/mobile/services/services.ts';
import type { SqliteConnection } from '@poker-journal/storage/database/dialect';
import { FakeDateTimePicker } from '../../../dev/fakes/FakeDateTimePicker.tsx';
import { createFakeSecureStorage } from '../../../dev/fakes/fakeSecureStorage.ts';
import { FakeSpeechRecognizer } from '../../../dev/fakes/fakeSpeechRecognizer.ts';
import { runWorkletOnMainThread } from '../../../dev/fakes/fakeWorkletRunner.ts';
import { TEST_SYNC_CRYPTO } from '../sync/testSyncCrypto.ts';

export function createTestServices(
  connection: SqliteConnection,
): Omit<Services, 'account' | 'api' | 'network' | 'confirmAction' | 'hideSplashScreen'> {
  return {
    openDatabase: () => Promise.resolve(connection),
    secureStorage: createFakeSecureStorage(),
    ...TEST_SYNC_CRYPTO,
    createId: () => randomUUID(),
    getNow: () => Date.now(),
    uses24HourClock: false,
    firstWeekdayIndex: 0,
    playHaptic: jest.fn(),
    runWorklet: runWorkletOnMainThread,
    setColorScheme: jest.fn(),
    shareText: jest.fn(),
    shareFile: jest.fn(),
    pickFile: jest.fn(),
    DateTimePicker: FakeDateTimePicker,
    sheetPresenter,
    speechRecognizer: new FakeSpeechRecognizer(),
  };
}
