import { View } from 'react-native';

import { Chip } from '../common/Chip';
import { Section } from '../common/Section';

interface FilterOptionsProps<Value> {
  title: string;
  /** The option without a `value` clears the filter. */
  options: { label: string; value?: Value }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value | undefined) => void;
}

export function FilterOptions<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
}: FilterOptionsProps<Value>) {
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-x-2">
        {options.map(({ label, value }) => (
          <Chip
            key={value ?? label}
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </Section>
  );
}
