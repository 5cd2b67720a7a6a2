import { createDeviceApi } from '@poker-journal/mobile/device/api.ts';
import { createDeviceNetwork } from '@poker-journal/mobile/device/network.ts';
import { createId, getRandomBytes } from '@poker-journal/mobile/device/random.ts';
import type { Services } from '@poker-journal/mobile/services/services.ts';
import { runWorkletOnMainThread } from '../fakes/fakeWorkletRunner.ts';
import { browserSecureStorage } from './browserSecureStorage.ts';
import { openPreviewDatabase } from './database.ts';
import { PreviewDateTimePicker } from './PreviewDateTimePicker.tsx';
import { previewSheetPresenter } from './previewSheetPresenter.tsx';
import { createPreviewSpeechRecognizer } from './previewSpeechRecognizer.ts';

/** options are the query parameters of the address that the preview was opened with. */
export function createPreviewServices(
  options: URLSearchParams,
  confirmAction: Services['confirmAction'],
): Services {
  return {
    openDatabase: () => openPreviewDatabase(options.get('sample')?.split(',') ?? []),
    secureStorage: browserSecureStorage,
    api: createDeviceApi(browserSecureStorage),
    network: createDeviceNetwork(),
    getRandomBytes,
    createId,
    getNow: Date.now,
    uses24HourClock: false,
    firstWeekdayIndex: 0,
    playHaptic: () => undefined,
    runWorklet: runWorkletOnMainThread,
    confirmAction,
    setColorScheme: () => undefined,
    hideSplashScreen: () => undefined,
    DateTimePicker: PreviewDateTimePicker,
    sheetPresenter: previewSheetPresenter,
    speechRecognizer: createPreviewSpeechRecognizer(options),
  };
}
