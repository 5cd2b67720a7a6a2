// Replaces only the native layers of libraries. The app's own services come from TestDevice.

import { configure } from 'expo-router/testing-library';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The shared values of Reanimated's mock lack the listeners that gestures register. The mock's
// hooks read shared values during render, which strict mode would report.
const { useSharedValue, configureReanimatedLogger } = jest.requireActual('react-native-reanimated');
jest.requireMock('react-native-reanimated').useSharedValue = useSharedValue;
configureReanimatedLogger({ strict: false });

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

// The timers are fake, so a long timeout costs no real time.
configure({ asyncUtilTimeout: 3000 });
