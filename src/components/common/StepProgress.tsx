import { clsx } from 'clsx';
import { View } from 'react-native';

import { useTranslation } from '../../contexts/LanguageContext';

const STEPS = ['setup', 'zones', 'review', 'signature'] as const;

export type ReportStep = (typeof STEPS)[number];

interface StepProgressProps {
  step: ReportStep;
}

export function StepProgress({ step }: StepProgressProps) {
  const { t } = useTranslation();
  const stepIndex = STEPS.indexOf(step);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.step', { step: stepIndex + 1, stepCount: STEPS.length })}
      className="flex-row gap-1.5 px-5 pb-1 pt-1">
      {STEPS.map((stepName, index) => (
        <View
          key={stepName}
          className={clsx(
            'h-1 flex-1 rounded-full',
            index <= stepIndex ? 'bg-primary' : 'bg-border'
          )}
        />
      ))}
    </View>
  );
}
