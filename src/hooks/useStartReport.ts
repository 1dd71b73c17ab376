import { useNavigation } from '@react-navigation/native';

import { useCreditGuard } from './useCreditGuard';
import type { RootStackParamList } from '../types/navigation';

/** `startReport` opens Setup, or Plans when no credit is left. */
export function useStartReport() {
  const navigation = useNavigation();
  const { runWithCredit, isCheckingCredit } = useCreditGuard();

  function startReport(params?: RootStackParamList['ReportSetup']) {
    runWithCredit(() => navigation.navigate('ReportSetup', params));
  }

  return { startReport, isCheckingCredit };
}
