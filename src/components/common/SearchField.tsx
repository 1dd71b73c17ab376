import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useTranslation } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
  /** `pill` stands on the gradient header; `plain` is a row of a card. */
  variant?: 'pill' | 'plain';
  trailing?: ReactNode;
}

export function SearchField({ variant = 'pill', trailing, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      className={clsx(
        'flex-row items-center',
        variant === 'pill' && 'rounded-full bg-surface pl-4 pr-1.5'
      )}>
      <Icon name="search" size={20} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        placeholderTextColor={colors.muted}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={1.5}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-12 min-w-0 flex-1 pl-2.5 font-semibold text-input text-foreground outline-none"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="muted"
          label={t('common.actions.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}
