import { subscribeToReportEvents } from './reportEvents';
import { getRetryDelayMs } from './retryScheduler';
import { FakeWebSocket } from '../../test-support/fakeWebSocket';

function openSubscription() {
  const listeners = { onReportsChanged: jest.fn(), onDisconnect: jest.fn() };
  const unsubscribe = subscribeToReportEvents({
    apiUrl: 'https://api.example.com',
    token: 'token-1',
    workspaceId: 'workspace-1',
    ...listeners,
  });
  return { ...listeners, unsubscribe, socket: FakeWebSocket.getLatest() };
}

beforeEach(() => jest.useFakeTimers());

it('sends the token in the first message and not in the URL', () => {
  const { socket } = openSubscription();

  socket.onopen?.();

  expect(socket.url).toBe('wss://api.example.com/events');
  expect(socket.sentMessages).toEqual(['{"token":"token-1","workspaceId":"workspace-1"}']);
});

it('receives events again after the socket closes', () => {
  const { socket, onReportsChanged } = openSubscription();
  socket.close();

  jest.advanceTimersByTime(getRetryDelayMs(1));
  FakeWebSocket.instances[1].emitReportsChanged();

  expect(onReportsChanged).toHaveBeenCalledTimes(1);
});

it('waits longer after each failed connection', () => {
  openSubscription().socket.close();
  jest.advanceTimersByTime(getRetryDelayMs(1));
  FakeWebSocket.getLatest().close();

  jest.advanceTimersByTime(getRetryDelayMs(1));

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('does not reconnect after unsubscribing', () => {
  openSubscription().unsubscribe();

  jest.runAllTimers();

  expect(FakeWebSocket.instances).toHaveLength(1);
});
