/** A phone reaches the server at the build's address, which in a release must be https. */
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { apiAddress } from '@/lib/api/address';

import { exchange } from './http';
import type { Network } from './types';

const apiUrl = apiAddress(process.env.EXPO_PUBLIC_API_URL, __DEV__);
const listeners = new Set<() => void>();
let online = true;
let watching = false;

function adopt({ isConnected = true }: NetworkState): void {
  if (isConnected === online) return;
  online = isConnected;
  for (const listener of listeners) listener();
}

function startWatching(): void {
  const ask = (): void => void getNetworkStateAsync().then(adopt, () => adopt({}));
  watching = true;
  addNetworkStateListener(adopt);
  // Android sends no event for a phone that starts offline, and a suspended app misses them all.
  AppState.addEventListener('change', (state) => state === 'active' && ask());
  ask();
}

export const network: Network = {
  apiUrl,
  isOnline: () => online,
  watch(listener) {
    if (!watching) startWatching();
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  send: (request) => exchange(apiUrl, request),
};
