import { clsx } from 'clsx';
import { View } from 'react-native';

import { IconIllustration } from './IconIllustration';
import { IconCircle } from '../common/IconCircle';

const MEMBERS = [
  { positionClass: 'left-0 top-4', tone: 'success', size: 52 },
  { positionClass: 'right-1 top-0', tone: 'warning', size: 44 },
  { positionClass: 'bottom-0 right-2', tone: 'danger', size: 50 },
] as const;

/** Three people around one report. */
export function TeamIllustration() {
  return (
    <View aria-hidden className="w-56 items-center">
      <IconIllustration icon="checkmark-done" />
      {MEMBERS.map(({ positionClass, tone, size }) => (
        <View key={tone} className={clsx('absolute rounded-full bg-background p-1', positionClass)}>
          <IconCircle icon="person" tone={tone} size={size} />
        </View>
      ))}
    </View>
  );
}
