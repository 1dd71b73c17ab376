import type { IconName } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import type { Tone } from '../common/tones';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  onPress: () => void;
}

export function SettingsRow({ icon, tone = 'primary', ...rowProps }: SettingsRowProps) {
  return (
    <ListRow
      {...rowProps}
      titleColor={tone === 'danger' ? 'danger' : 'foreground'}
      leading={<IconCircle icon={icon} tone={tone} />}
      hasChevron
    />
  );
}
