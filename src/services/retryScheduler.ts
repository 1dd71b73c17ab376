const FIRST_RETRY_DELAY_MS = 2000;
const BACKOFF_FACTOR = 3;
const MAX_RETRY_DELAY_MS = 60_000;

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * BACKOFF_FACTOR ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Exponential backoff by key. It uses timers only, so a wrong or adjusted clock has no effect. */
export class RetryScheduler {
  private readonly failureCounts = new Map<string, number>();
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(private readonly onRetry: () => void) {}

  isDelayed(key: string): boolean {
    return this.timers.has(key);
  }

  scheduleRetry(key: string): void {
    const failureCount = (this.failureCounts.get(key) ?? 0) + 1;
    this.failureCounts.set(key, failureCount);
    const timer = setTimeout(() => {
      this.timers.delete(key);
      this.onRetry();
    }, getRetryDelayMs(failureCount));
    this.timers.set(key, timer);
  }

  resetBackoff(key: string): void {
    this.failureCounts.delete(key);
  }

  cancelRetries(): void {
    this.timers.forEach((timer) => clearTimeout(timer));
    this.timers.clear();
  }
}
