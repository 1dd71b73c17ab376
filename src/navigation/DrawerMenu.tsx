import { CommonActions, useNavigation, type Route } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '../components/common/Logo';
import { SlideOverlay } from '../components/common/SlideOverlay';
import { DrawerHeader } from '../components/drawer/DrawerHeader';
import { DrawerItem } from '../components/drawer/DrawerItem';
import { WorkspaceSwitcher } from '../components/drawer/WorkspaceSwitcher';
import { useAccount } from '../contexts/AccountContext';
import { useDrawer } from '../contexts/DrawerContext';
import { useTranslation } from '../contexts/LanguageContext';
import { useStartReport } from '../hooks/useStartReport';

const DESTINATION_ICONS = {
  History: 'time',
  Clients: 'person',
  Plans: 'card',
  Team: 'people',
  Settings: 'settings',
} as const;

type Destination = keyof typeof DESTINATION_ICONS;

interface DrawerMenuProps {
  routes: Route<string>[];
}

export function DrawerMenu({ routes }: DrawerMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isManager, switchWorkspace } = useAccount();
  const { isDrawerOpen, closeDrawer } = useDrawer();
  const { startReport } = useStartReport();

  // History stays at the bottom of the stack, so that Android's back button returns to it.
  function openDestination(destination: Destination) {
    const nextRoutes = destination === 'History' ? [routes[0]] : [routes[0], { name: destination }];
    navigation.dispatch(CommonActions.reset({ index: nextRoutes.length - 1, routes: nextRoutes }));
    closeDrawer();
  }

  function renderDestination(destination: Destination) {
    const isActive = routes.at(-1)?.name === destination;
    const icon = DESTINATION_ICONS[destination];
    return (
      <DrawerItem
        label={t(`common.menu.${destination}`)}
        icon={isActive ? icon : `${icon}-outline`}
        isActive={isActive}
        onPress={isActive ? closeDrawer : () => openDestination(destination)}
      />
    );
  }

  return (
    <SlideOverlay
      edge="left"
      label={t('common.menu.title')}
      isVisible={isDrawerOpen}
      onClose={closeDrawer}>
      <StatusBar style="light" />
      <View className="w-4/5 max-w-[340px] flex-1 overflow-hidden rounded-r-header bg-surface">
        <DrawerHeader />
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow px-3 pt-3">
          {renderDestination('History')}
          <DrawerItem
            label={t('common.actions.newReport')}
            icon="add-circle-outline"
            onPress={() => {
              closeDrawer();
              startReport();
            }}
          />
          {renderDestination('Clients')}
          {renderDestination('Plans')}
          {isManager && renderDestination('Team')}
          {renderDestination('Settings')}
          <WorkspaceSwitcher
            onSelect={(workspaceId) => {
              switchWorkspace(workspaceId);
              openDestination('History');
            }}
          />
          <View className="mt-auto px-4 pt-4" style={{ paddingBottom: insets.bottom + 20 }}>
            <Logo variant="onSurface" />
          </View>
        </ScrollView>
      </View>
    </SlideOverlay>
  );
}
