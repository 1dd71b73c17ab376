import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { useTranslation } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';

interface SpinnerProps {
  color?: ColorName;
}

export function Spinner({ color = 'primary' }: SpinnerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />;
}
