import { Badge } from './Badge';
import { CONDITION_APPEARANCES } from '../../constants/appearances';
import { useTranslation } from '../../contexts/LanguageContext';
import type { Condition } from '../../types/api';

interface ConditionBadgeProps {
  condition: Condition;
}

export function ConditionBadge({ condition }: ConditionBadgeProps) {
  const { t } = useTranslation();

  return (
    <Badge label={t(`common.conditions.${condition}`)} {...CONDITION_APPEARANCES[condition]} />
  );
}
