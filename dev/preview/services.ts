import { createDeviceApi, SERVER_URL } from '@poker-journal/mobile/device/api.ts';
import { createDeviceNetwork } from '@poker-journal/mobile/device/network.ts';
import { createId, getRandomBytes } from '@poker-journal/mobile/device/random.ts';
import type { Services } from '@poker-journal/mobile/services/services.ts';
import { SheetOverlay } from '@poker-journal/mobile/ui/sheets/SheetOverlay.tsx';
import { deriveScryptKey } from '@poker-journal/storage/sync/keyRecord';
import type { FakeAlerts } from '../fakes/fakeAlerts.tsx';
import { runWorkletOnMainThread } from '../fakes/fakeWorkletRunner.ts';
import { createPreviewAccountServices } from './apple/previewAccountServices.ts';
import { downloadFile, pickBrowserFile } from './browserFiles.ts';
import { browserSecureStorage } from './browserSecureStorage.ts';
import { openPreviewDatabase } from './database.ts';
import { PreviewDateTimePicker } from './PreviewDateTimePicker.tsx';
import { createPreviewTextSharer } from './previewSharing.ts';
import { createPreviewSpeechRecognizer } from './previewSpeechRecognizer.ts';

/** options are the query parameters of the address that the preview was opened with. */
export function createPreviewServices(
  options: URLSearchParams,
  { confirmAction, showDialog }: FakeAlerts,
): Services {
  const api = createDeviceApi(browserSecureStorage);
  return {
    openDatabase: () => openPreviewDatabase(options.get('sample')?.split(',') ?? []),
    secureStorage: browserSecureStorage,
    api,
    account: createPreviewAccountServices(api, SERVER_URL, showDialog),
    network: createDeviceNetwork(),
    getRandomBytes,
    deriveKey: deriveScryptKey,
    createId,
    getNow: Date.now,
    uses24HourClock: false,
    firstWeekdayIndex: 0,
    playHaptic: () => undefined,
    runWorklet: runWorkletOnMainThread,
    confirmAction,
    setColorScheme: () => undefined,
    shareText: createPreviewTextSharer(confirmAction),
    shareFile: downloadFile,
    pickFile: pickBrowserFile,
    hideSplashScreen: () => undefined,
    DateTimePicker: PreviewDateTimePicker,
    sheetPresenter: {
      getRouteOptions: () => ({ presentation: 'transparentModal' }),
      Frame: SheetOverlay,
    },
    speechRecognizer: createPreviewSpeechRecognizer(options),
  };
}
