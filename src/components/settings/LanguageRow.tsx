import { useState } from 'react';

import { SettingsRow } from './SettingsRow';
import { useTranslation } from '../../contexts/LanguageContext';
import { useToast } from '../../contexts/ToastContext';
import type { Language } from '../../types/api';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

const LANGUAGES: Language[] = ['en', 'fr'];

export function LanguageRow() {
  const { t, language, setLanguage } = useTranslation();
  const { showToast } = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectLanguage(selectedLanguage: Language) {
    setIsSheetVisible(false);
    setLanguage(selectedLanguage).catch(() =>
      showToast({ message: t('errors.local.storage_write_failed'), tone: 'error' })
    );
  }

  return (
    <>
      <SettingsRow
        icon="language-outline"
        title={t('settings.language.title')}
        subtitle={t(`settings.language.${language}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('settings.language.title')}
        onClose={() => setIsSheetVisible(false)}>
        <Text color="muted">{t('settings.language.hint')}</Text>
        <ListCard>
          {LANGUAGES.map((option) => (
            <ListRow
              key={option}
              title={t(`settings.language.${option}`)}
              isSelected={option === language}
              onPress={() => selectLanguage(option)}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
