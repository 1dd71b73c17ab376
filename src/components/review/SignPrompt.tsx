import { Pressable } from 'react-native';

import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

interface SignPromptProps {
  label: string;
  icon: IconName;
  tone: 'warning' | 'primary';
  onPress: () => void;
}

/** A step to take before signing, shown above the Sign button. */
export function SignPrompt({ label, icon, tone, onPress }: SignPromptProps) {
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => onPress()}
      className="-mb-1.5 -mt-2.5 min-h-11 flex-row items-center justify-center gap-1.5 active:opacity-60">
      <Icon name={icon} size={18} color={tone} />
      <Text variant="label" color={tone} className="shrink">
        {label}
      </Text>
      <Icon name="chevron-forward" size={15} color={tone} />
    </Pressable>
  );
}
