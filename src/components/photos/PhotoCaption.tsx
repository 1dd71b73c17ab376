import { View } from 'react-native';

import { Text } from '../common/Text';

interface PhotoCaptionProps {
  text: string;
}

/** Readable over any photo, and transparent to touches. */
export function PhotoCaption({ text }: PhotoCaptionProps) {
  return (
    <View className="pointer-events-none shrink rounded-card bg-black/70 px-2.5 py-1">
      <Text variant="badge" color="white">
        {text}
      </Text>
    </View>
  );
}
