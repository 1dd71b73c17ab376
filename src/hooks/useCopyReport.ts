import { useNavigation } from '@react-navigation/native';

import { useCreditGuard } from './useCreditGuard';

/** Returns a function that opens Setup with a report's type and zone names, after the credit check. */
export function useCopyReport(): (sourceReportId: string) => void {
  const navigation = useNavigation();
  const { runWithCredit } = useCreditGuard();

  return (sourceReportId) =>
    runWithCredit(() => navigation.navigate('ReportSetup', { sourceReportId }));
}
