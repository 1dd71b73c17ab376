/** Replaces the global `WebSocket`. It connects to nothing; a test plays the server's side. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;
  readonly sentMessages: string[] = [];

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest(): FakeWebSocket {
    return FakeWebSocket.instances[FakeWebSocket.instances.length - 1];
  }

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(): void {
    this.onclose?.();
  }

  emitReportsChanged(): void {
    this.onmessage?.({ data: JSON.stringify({ type: 'reports_changed' }) });
  }
}
