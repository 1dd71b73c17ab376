import '../global.css';

import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import { AppProviders } from './components/common/AppProviders';
import { loadLanguage } from './contexts/LanguageContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { Language } from './types/api';
import type { AppServices } from './types/appServices';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps) {
  const [language, setLanguage] = useState<Language>();
  const [areFontsLoaded, fontError] = useFonts({
    Nunito_500Medium,
    Nunito_600SemiBold,
    Nunito_700Bold,
    Nunito_800ExtraBold,
    Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
  });

  useEffect(() => {
    void loadLanguage().then(setLanguage);
  }, []);

  if (!language || !(areFontsLoaded || fontError)) return null;

  return (
    <AppProviders services={services} initialLanguage={language}>
      <StatusBar style="auto" />
      <RootNavigator onReady={SplashScreen.hide} />
    </AppProviders>
  );
}
