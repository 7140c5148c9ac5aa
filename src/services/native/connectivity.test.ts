import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { connectivity } from './connectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function subscribe(initialState: object) {
  const initialRead = Promise.resolve(initialState);
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialRead);
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove() {} });
  const reportedStates: boolean[] = [];
  const unsubscribe = connectivity.subscribe((isOnline) => reportedStates.push(isOnline));
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;
  return { emitState, initialRead, reportedStates, unsubscribe };
}

test('reports the current state without an event', async () => {
  const { initialRead, reportedStates } = subscribe({ isConnected: false });

  await initialRead;

  expect(reportedStates).toEqual([false]);
});

test("is online on a network that fails Android's internet probe", async () => {
  const { initialRead, reportedStates } = subscribe({
    isConnected: true,
    isInternetReachable: false,
  });

  await initialRead;

  expect(reportedStates).toEqual([true]);
});

test('reports only changes', () => {
  const { emitState, reportedStates } = subscribe({ isConnected: true });

  for (const isConnected of [true, true, false, false, true]) emitState({ isConnected });

  expect(reportedStates).toEqual([true, false, true]);
});

test('ignores an initial state that arrives after an event', async () => {
  const { emitState, initialRead, reportedStates } = subscribe({ isConnected: false });

  emitState({ isConnected: true });
  await initialRead;

  expect(reportedStates).toEqual([true]);
});

test('reports nothing after unsubscribing', async () => {
  const { initialRead, reportedStates, unsubscribe } = subscribe({ isConnected: true });

  unsubscribe();
  await initialRead;

  expect(reportedStates).toEqual([]);
});
