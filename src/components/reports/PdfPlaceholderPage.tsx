import { clsx } from 'clsx';
import { View } from 'react-native';

import { GradientFill } from '../common/GradientFill';
import { Text } from '../common/Text';

const LINE_WIDTH_CLASSES = ['w-1/4', 'w-full', 'w-5/6', 'w-11/12', 'w-2/3'];

interface PdfPlaceholderPageProps {
  subject: string;
}

export function PdfPlaceholderPage({ subject }: PdfPlaceholderPageProps) {
  return (
    <View className="gap-2 p-4">
      <View className="flex-row items-center gap-1.5">
        <View className="h-4 w-4 rounded bg-ink/15" />
        <View className="h-1.5 w-1/4 rounded-full bg-ink/15" />
      </View>
      <View className="h-0.5">
        <GradientFill direction="horizontal" />
      </View>
      <Text variant="badge" color="ink" numberOfLines={1} allowFontScaling={false}>
        {subject}
      </Text>
      <View className="h-8 rounded bg-ink/5" />
      {LINE_WIDTH_CLASSES.map((widthClass) => (
        <View key={widthClass} className={clsx('h-1.5 rounded-full bg-ink/10', widthClass)} />
      ))}
      <View className="mt-1 flex-row gap-1.5">
        <View className="h-20 flex-1 rounded bg-ink/10" />
        <View className="h-20 flex-1 rounded bg-ink/10" />
      </View>
    </View>
  );
}
