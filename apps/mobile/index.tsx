import { deriveScryptKey } from '@poker-journal/storage/sync/keyRecord';
import { registerRootComponent } from 'expo';
import { getCalendars } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App.tsx';
import { createAccountServices } from './src/device/account.ts';
import { confirmAction } from './src/device/alerts.ts';
import { createDeviceApi } from './src/device/api.ts';
import { setColorScheme } from './src/device/appearance.ts';
import { openDatabase } from './src/device/database.ts';
import { DateTimePicker } from './src/device/DateTimePicker.tsx';
import { pickFile } from './src/device/filePicker.ts';
import { playHaptic } from './src/device/haptics.ts';
import { createDeviceNetwork } from './src/device/network.ts';
import { createId, getRandomBytes } from './src/device/random.ts';
import { secureStorage } from './src/device/secureStorage.ts';
import { deleteSharedFiles, shareFile, shareText } from './src/device/sharing.ts';
import { sheetPresenter } from './src/device/sheetPresenter.tsx';
import { speechRecognizer } from './src/device/speechRecognizer.ts';
import { runWorklet } from './src/device/worklets.ts';
import type { Services } from './src/services/services.ts';

const api = createDeviceApi(secureStorage);
const services: Services = {
  openDatabase,
  secureStorage,
  api,
  account: createAccountServices(api),
  network: createDeviceNetwork(),
  getRandomBytes,
  deriveKey: deriveScryptKey,
  createId,
  getNow: Date.now,
  uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
  // expo-localization numbers the weekdays from 1, which is Sunday.
  firstWeekdayIndex: (getCalendars()[0].firstWeekday ?? 1) - 1,
  playHaptic,
  runWorklet,
  confirmAction,
  setColorScheme,
  shareText,
  shareFile,
  pickFile,
  hideSplashScreen: SplashScreen.hide,
  DateTimePicker,
  sheetPresenter,
  speechRecognizer,
};

function DeviceApp(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

void SplashScreen.preventAutoHideAsync();
deleteSharedFiles();
registerRootComponent(DeviceApp);
