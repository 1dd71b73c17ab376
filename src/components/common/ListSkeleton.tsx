import { View } from 'react-native';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

const LEADING_CLASSES = {
  avatar: 'h-11 w-11 rounded-full bg-border',
  thumbnail: 'h-[72px] w-[72px] rounded-input bg-border',
};

interface ListSkeletonProps {
  leading?: keyof typeof LEADING_CLASSES;
  rowCount?: number;
}

export function ListSkeleton({ leading = 'avatar', rowCount = 4 }: ListSkeletonProps) {
  return (
    <Skeleton>
      <View className="gap-3">
        {Array.from({ length: rowCount }, (_, index) => (
          <Card key={index} className="flex-row items-center gap-3 p-3">
            <View className={LEADING_CLASSES[leading]} />
            <View className="flex-1 gap-2.5">
              <View className="h-3.5 w-3/5 rounded-full bg-border" />
              <View className="h-3 w-2/5 rounded-full bg-border" />
            </View>
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}
