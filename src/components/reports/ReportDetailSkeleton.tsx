import { View } from 'react-native';

import { PDF_FRAME_CLASSES } from './PdfPreview';
import { ListCard } from '../common/ListCard';
import { Skeleton } from '../common/Skeleton';

const RECIPIENT_ROW_COUNT = 2;

export function ReportDetailSkeleton() {
  return (
    <Skeleton>
      <View className="gap-3 px-5 pt-2">
        <View className="h-[66px] rounded-card bg-border" />
        <View className={PDF_FRAME_CLASSES} />
        <View className="mt-2 h-3.5 w-24 rounded-full bg-border" />
        <ListCard>
          {Array.from({ length: RECIPIENT_ROW_COUNT }, (_, index) => (
            <View key={index} className="gap-2.5 py-4">
              <View className="h-3.5 w-3/5 rounded-full bg-border" />
              <View className="h-3 w-1/5 rounded-full bg-border" />
            </View>
          ))}
        </ListCard>
      </View>
    </Skeleton>
  );
}
