import { AppState } from 'react-native';

export interface NetworkService {
  /** False only if the device is known to have no connection. */
  isOnline: () => boolean;
  /** Calls listener when isOnline changes. Returns the function that unsubscribes. */
  subscribeToConnectivity: (listener: () => void) => () => void;
}

export interface NetworkState extends NetworkService {
  setOnline: (isOnline: boolean) => void;
}

/** Returns a NetworkService that starts online, for an adapter or a test to update. */
export function createNetworkState(): NetworkState {
  const listeners = new Set<() => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribeToConnectivity(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(isNowOnline) {
      if (isNowOnline === isOnline) return;
      isOnline = isNowOnline;
      for (const listener of listeners) listener();
    },
  };
}

/**
 * Calls listener when the network returns or the app enters the foreground. Returns the function
 * that unsubscribes.
 */
export function subscribeToResume(network: NetworkService, listener: () => void): () => void {
  const unsubscribeFromNetwork = network.subscribeToConnectivity(() => {
    if (network.isOnline()) listener();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
