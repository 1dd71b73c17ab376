import { getRetryDelayMs } from './retryScheduler';

interface ReportEventsOptions {
  apiUrl: string;
  token: string;
  workspaceId: string;
  /** Also called after each connection, which covers the events missed while disconnected. */
  onReportsChanged: () => void;
  /** A subscribed socket closed. The server does this when the session or the membership ends. */
  onDisconnect: () => void;
}

/** Keeps a WebSocket to `/events` open, reconnecting with backoff. Returns the unsubscribe function. */
export function subscribeToReportEvents(options: ReportEventsOptions): () => void {
  const { apiUrl, token, workspaceId, onReportsChanged, onDisconnect } = options;
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    let isSubscribed = false;
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token, workspaceId }));
    socket.onmessage = () => {
      isSubscribed = true;
      failureCount = 0;
      onReportsChanged();
    };
    socket.onclose = () => {
      failureCount += 1;
      reconnectTimer = setTimeout(openSocket, getRetryDelayMs(failureCount));
      if (isSubscribed) onDisconnect();
    };
  }

  openSocket();

  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
