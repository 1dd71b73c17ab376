import { createContext, useMemo, useState, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

interface Drawer {
  isDrawerOpen: boolean;
  openDrawer: () => void;
  closeDrawer: () => void;
}

const DrawerContext = createContext<Drawer | null>(null);

export function DrawerProvider({ children }: PropsWithChildren) {
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const drawer = useMemo<Drawer>(
    () => ({
      isDrawerOpen,
      openDrawer: () => {
        Keyboard.dismiss();
        setIsDrawerOpen(true);
      },
      closeDrawer: () => setIsDrawerOpen(false),
    }),
    [isDrawerOpen]
  );

  return <DrawerContext value={drawer}>{children}</DrawerContext>;
}

export function useDrawer(): Drawer {
  return useRequiredContext(DrawerContext, 'DrawerProvider');
}
