import { Badge } from './Badge';
import { STATUS_APPEARANCES } from '../../constants/appearances';
import { useTranslation } from '../../contexts/LanguageContext';

interface StatusBadgeProps {
  status: keyof typeof STATUS_APPEARANCES;
}

export function StatusBadge({ status }: StatusBadgeProps) {
  const { t } = useTranslation();

  return <Badge label={t(`common.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
