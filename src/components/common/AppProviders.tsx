import * as SplashScreen from 'expo-splash-screen';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashFallback } from './CrashFallback';
import { ToastHost } from './ToastHost';
import { DataProviders } from '../../contexts/DataProviders';
import { DrawerProvider } from '../../contexts/DrawerContext';
import { LanguageProvider } from '../../contexts/LanguageContext';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { ToastProvider } from '../../contexts/ToastContext';
import type { Language } from '../../types/api';
import type { AppServices } from '../../types/appServices';

interface AppProvidersProps extends PropsWithChildren {
  services: AppServices;
  initialLanguage: Language;
}

export function AppProviders({ services, initialLanguage, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <LanguageProvider initialLanguage={initialLanguage}>
              {/* After an error at launch, the splash screen would cover the fallback. */}
              <ErrorBoundary FallbackComponent={CrashFallback} onError={() => SplashScreen.hide()}>
                <ToastProvider>
                  <DataProviders services={services}>
                    <DrawerProvider>{children}</DrawerProvider>
                  </DataProviders>
                  <ToastHost />
                </ToastProvider>
              </ErrorBoundary>
            </LanguageProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
