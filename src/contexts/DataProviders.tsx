import type { PropsWithChildren } from 'react';

import { AccountProvider } from './AccountContext';
import { ServicesContext } from './ServicesContext';
import { SessionProvider, useSession } from './SessionContext';
import { useConnectionMonitor } from './useConnectionMonitor';
import { useLocalDataNotices } from './useLocalDataNotices';
import { useWorkspaceSync } from './useWorkspaceSync';
import type { AppServices } from '../types/appServices';

interface DataProvidersProps extends PropsWithChildren {
  services: AppServices;
}

function BackgroundTasks() {
  useConnectionMonitor();
  useWorkspaceSync();
  useLocalDataNotices();
  return null;
}

/** Remounts `children` at sign-in and sign-out, so that no screen outlives its user's session. */
function SessionBoundary({ children }: PropsWithChildren) {
  const { userSession } = useSession();
  if (!userSession) return children;

  return (
    <AccountProvider key={userSession.token}>
      <BackgroundTasks />
      {children}
    </AccountProvider>
  );
}

export function DataProviders({ services, children }: DataProvidersProps) {
  return (
    <ServicesContext value={services}>
      <SessionProvider>
        <SessionBoundary>{children}</SessionBoundary>
      </SessionProvider>
    </ServicesContext>
  );
}
