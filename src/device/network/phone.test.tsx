/** The real phone services behind accounts, over mocked Expo modules. */
import { registerTaskAsync } from 'expo-background-task';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { backgroundTasks } from '../background-tasks';
import { session } from '../session';
import { network } from '.';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(() => Promise.reject(new Error('restricted'))),
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

test('the network is asked at the start and on each return, and heard in between', async () => {
  const states = [];
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
  network.watch(() => states.push(network.isOnline()));
  await getNetworkStateAsync();
  jest.mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected: true });
  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
  await getNetworkStateAsync();
  expect(states).toEqual([false, true, false]);
});

test('the token is kept in the secure store, for this device only', async () => {
  await session.write('token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    'token',
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }
  );
  expect(await session.read()).toBe('token');
  await session.clear();
  expect(await session.read()).toBeNull();
});

test('a background job reports its result to the system, which may refuse to register it', async () => {
  backgroundTasks.repeat('inbox', jest.fn().mockResolvedValueOnce(true).mockResolvedValue(false));
  expect(registerTaskAsync).toHaveBeenCalledWith('inbox', { minimumInterval: 15 });
  const [, run] = jest.mocked(defineTask).mock.lastCall;
  expect([await run(), await run()]).toEqual([1, 2]);
});
