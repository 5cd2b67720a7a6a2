import { speechRecognizer } from '@poker-journal/mobile/device/speechRecognizer.ts';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

const mockListeners = new Map<string, (event: unknown) => void>();

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: jest.fn(() => true),
    requestMicrophonePermissionsAsync: async () => ({ granted: false }),
    androidTriggerOfflineModelDownload: jest.fn(async () => ({ status: 'opened_dialog' })),
    start: jest.fn(),
    addListener(eventName: string, listener: (event: unknown) => void) {
      mockListeners.set(eventName, listener);
      return { remove: () => mockListeners.delete(eventName) };
    },
  },
}));

function startRecording() {
  const listener = { onText: jest.fn(), onLevel: jest.fn(), onEnd: jest.fn() };
  speechRecognizer.startRecording([], listener);
  return listener;
}

function emitEvent(eventName: string, event: unknown = null) {
  mockListeners.get(eventName)?.(event);
}

function setDeviceLocale(languageTag: string, regionCode: string) {
  jest.mocked(getLocales).mockReturnValue([{ languageTag, regionCode }]);
}

function setAndroidApiLevel(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => setDeviceLocale('en-US', 'US'));
afterEach(() => jest.restoreAllMocks());

test('records on iOS in the locale whose on-device support was checked', () => {
  setDeviceLocale('en-GB', 'GB');
  startRecording();
  expect(ExpoSpeechRecognitionModule.start).toHaveBeenLastCalledWith(
    expect.objectContaining({ lang: 'en-GB' }),
  );
});

test.each([
  ['zh-Hant-TW', 'TW'],
  ['es-US', 'US'],
  ['en-GB', 'US'],
])('is unavailable on iOS with language %s and region %s', async (languageTag, regionCode) => {
  setDeviceLocale(languageTag, regionCode);
  expect(await speechRecognizer.requestAccess()).toBe('unavailable');
});

test('is unavailable on Android 12, where the library uses the network recognizer', async () => {
  setAndroidApiLevel(32);
  expect(await speechRecognizer.requestAccess()).toBe('unavailable');
});

test('refuses to record in a locale that was not checked', () => {
  setDeviceLocale('ja-JP', 'JP');
  expect(startRecording).toThrow('startRecording requires on-device recognition');
});

test('is unavailable without on-device recognition', async () => {
  jest.mocked(ExpoSpeechRecognitionModule.supportsOnDeviceRecognition).mockReturnValueOnce(false);
  expect(await speechRecognizer.requestAccess()).toBe('unavailable');
});

test('reports a denied permission', async () => {
  expect(await speechRecognizer.requestAccess()).toBe('permissionDenied');
});

test('requires on-device recognition', () => {
  startRecording();
  expect(ExpoSpeechRecognitionModule.start).toHaveBeenLastCalledWith(
    expect.objectContaining({ requiresOnDeviceRecognition: true }),
  );
});

test('appends to final results and replaces interim ones', () => {
  const { onText } = startRecording();
  emitEvent('result', { isFinal: true, results: [{ transcript: 'Played 2/5.' }] });
  emitEvent('result', { isFinal: false, results: [{ transcript: ' Up three' }] });
  emitEvent('result', { isFinal: false, results: [{ transcript: ' Up 300' }] });
  expect(onText).toHaveBeenLastCalledWith('Played 2/5. Up 300');
});

test('ends with the failure of an error event', () => {
  const { onEnd } = startRecording();
  emitEvent('error', { error: 'language-not-supported' });
  emitEvent('end');
  expect(onEnd).toHaveBeenCalledWith('unavailable');
});

describe('on Android 13 without the English model', () => {
  beforeEach(() => setAndroidApiLevel(33));

  test('requests the download', () => {
    startRecording();
    emitEvent('error', { error: 'language-not-supported' });
    expect(ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
      locale: 'en-US',
    });
  });

  test('reports the missing model', () => {
    const { onEnd } = startRecording();
    emitEvent('error', { error: 'language-not-supported' });
    emitEvent('end');
    expect(onEnd).toHaveBeenCalledWith('modelMissing');
  });
});

test('removes its listeners when the recording ends', () => {
  startRecording();
  emitEvent('end');
  expect(mockListeners.size).toBe(0);
});
