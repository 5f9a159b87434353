import { NativeModulesProxy } from 'expo-modules-core';
import { AppState } from 'react-native';
import { createNetworkStatus } from './createNetworkStatus';

const { addListener, getNetworkStateAsync } = NativeModulesProxy.ExpoNetwork;

const emitNetworkState = (isConnected: boolean) => addListener.mock.lastCall[1]({ isConnected });
const emitAppState = (state: string) => jest.mocked(AppState.addEventListener).mock.lastCall[1](state);
const waitForQuery = () => new Promise((resolve) => setTimeout(resolve, 0));

test('an app that starts without a network is offline', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });

  const status = createNetworkStatus();
  await waitForQuery();

  expect(status.isOnline()).toBe(false);
});

test('a return to the foreground finds a network that came back without an event', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  const status = createNetworkStatus();
  emitNetworkState(false);

  emitAppState('active');
  await waitForQuery();

  expect(status.isOnline()).toBe(true);
});

test('the result of a query does not replace a later event', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const status = createNetworkStatus();

  emitNetworkState(true);
  await waitForQuery();

  expect(status.isOnline()).toBe(true);
});
