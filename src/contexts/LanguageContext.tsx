import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createContext, useMemo, useState, type PropsWithChildren } from 'react';

import { useRequiredContext } from './useRequiredContext';
import { createTranslate, type Translate } from '../locales';
import type { Language } from '../types/api';

const STORAGE_KEY = 'language';

interface Translation {
  t: Translate;
  language: Language;
  setLanguage: (language: Language) => Promise<void>;
}

interface LanguageProviderProps extends PropsWithChildren {
  initialLanguage: Language;
}

const LanguageContext = createContext<Translation | null>(null);

function isLanguage(code: string | null): code is Language {
  return code === 'en' || code === 'fr';
}

/** Returns the stored choice, or else the first supported language of the device. */
export async function loadLanguage(): Promise<Language> {
  // The splash screen waits for this function, so a failed read must not reject.
  const storedCode = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  const deviceCodes = getLocales().map((locale) => locale.languageCode);
  return [storedCode, ...deviceCodes].find(isLanguage) ?? 'en';
}

export function LanguageProvider({ initialLanguage, children }: LanguageProviderProps) {
  const [language, setActiveLanguage] = useState(initialLanguage);
  const translation = useMemo<Translation>(
    () => ({
      t: createTranslate(language),
      language,
      setLanguage: (nextLanguage) => {
        setActiveLanguage(nextLanguage);
        return AsyncStorage.setItem(STORAGE_KEY, nextLanguage);
      },
    }),
    [language]
  );

  return <LanguageContext value={translation}>{children}</LanguageContext>;
}

export function useTranslation(): Translation {
  return useRequiredContext(LanguageContext, 'LanguageProvider');
}
