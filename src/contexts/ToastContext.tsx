import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

interface Toast {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

interface ToastActions {
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  /** Returns the function that unregisters `hostId`. */
  registerHost: (hostId: string) => () => void;
}

// Two contexts, so that showing a toast re-renders the host and not each caller.
const ToastActionsContext = createContext<ToastActions | null>(null);
const ActiveToastContext = createContext<{ toast: Toast | null; hostId?: string }>({ toast: null });

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);
  const actions = useMemo<ToastActions>(
    () => ({
      showToast: setToast,
      hideToast: () => setToast(null),
      registerHost: (hostId) => {
        setHostIds((ids) => [...ids, hostId]);
        return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
      },
    }),
    []
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsAttention = toast.action !== undefined || toast.tone === 'error';
    const timer = setTimeout(
      actions.hideToast,
      needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [toast, actions]);

  return (
    <ToastActionsContext value={actions}>
      <ActiveToastContext value={{ toast, hostId: hostIds.at(-1) }}>{children}</ActiveToastContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  return useRequiredContext(ToastActionsContext, 'ToastProvider');
}

/** Returns the toast only to the host that mounted last, which is the one in the top modal. */
export function useActiveToast(): Toast | null {
  const hostId = useId();
  const { registerHost } = useToast();
  const activeToast = useContext(ActiveToastContext);

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  return activeToast.hostId === hostId ? activeToast.toast : null;
}
