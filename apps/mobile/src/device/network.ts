import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createNetworkState, type NetworkService } from '../services/network.ts';

export function createDeviceNetwork(): NetworkService {
  const network = createNetworkState();

  // isInternetReachable is not used: it is false on some networks that can reach the server.
  function applyState({ isConnected }: NetworkState): void {
    network.setOnline(isConnected !== false);
  }
  function refreshState(): void {
    getNetworkStateAsync().then(applyState, () => network.setOnline(true));
  }

  addNetworkStateListener(applyState);
  // A suspended app receives no network event.
  AppState.addEventListener('change', refreshState);
  refreshState();
  return network;
}
