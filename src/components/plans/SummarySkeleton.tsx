import { View } from 'react-native';

/** Reserves the height of PlanSummary, so that the header does not jump when the plan loads. */
export function SummarySkeleton() {
  return (
    <View aria-hidden className="gap-3 pt-2">
      <View className="h-3 w-16 rounded-full bg-white/25" />
      <View className="h-7 w-36 rounded-full bg-white/25" />
      <View className="h-3.5 w-48 rounded-full bg-white/25" />
    </View>
  );
}
