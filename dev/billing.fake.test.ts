import { BILLING_MODE_KEY, FakeBilling, SLOW_RESPONSE_DELAY_MS } from './billing.fake';
import { MemoryStorage } from '../test-support/memoryStorage';

afterEach(() => jest.useRealTimers());

it('restores only the latest subscription', async () => {
  const billing = new FakeBilling(new MemoryStorage());
  await billing.buy('essential');
  await billing.buy('pro');
  await billing.buy('single');

  expect(await billing.restore()).toMatchObject([{ productId: 'pro' }]);
});

it('prefers the stored mode to the default mode', async () => {
  const storage = new MemoryStorage();
  await storage.setItem(BILLING_MODE_KEY, 'cancel');

  expect(await new FakeBilling(storage, 'failure').buy('pro')).toEqual({ status: 'cancelled' });
});

it('rejects getProducts in unreachable mode', async () => {
  const billing = new FakeBilling(new MemoryStorage(), 'unreachable');

  await expect(billing.getProducts()).rejects.toThrow('Simulated store outage');
});

it.each([
  [SLOW_RESPONSE_DELAY_MS - 1, 0],
  [SLOW_RESPONSE_DELAY_MS, 1],
])('after %i ms in slow mode has given %i response', async (elapsedMs, expectedCallCount) => {
  jest.useFakeTimers();
  const onResponse = jest.fn();
  void new FakeBilling(new MemoryStorage(), 'slow').buy('pro').then(onResponse);

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(onResponse).toHaveBeenCalledTimes(expectedCallCount);
});
