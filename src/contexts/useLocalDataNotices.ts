import { useEffect, useEffectEvent } from 'react';

import { useTranslation } from './LanguageContext';
import { useServices } from './ServicesContext';
import { useUserSession } from './SessionContext';
import { useToast } from './ToastContext';
import { recoverPickedPhotos } from '../services/pickerRecovery';
import { getErrorMessage } from '../utils/errorMessages';

/** Resumes interrupted photo imports at launch, and tells the user about local data problems. */
export function useLocalDataNotices(): void {
  const { photoPicker } = useServices();
  const userSession = useUserSession();
  const { t } = useTranslation();
  const { showToast } = useToast();

  const showError = useEffectEvent((error: unknown) =>
    showToast({ message: getErrorMessage(error, t), tone: 'error' })
  );

  const showLaunchNotice = useEffectEvent((recoveredPhotoCount: number) => {
    const { unreadableReportCount } = userSession;
    if (recoveredPhotoCount > 0) {
      const message = t('errors.recoveredPhotos', { count: recoveredPhotoCount });
      showToast({ message, tone: 'success' });
    } else if (unreadableReportCount > 0) {
      const message = t('errors.unreadableReports', { count: unreadableReportCount });
      showToast({ message, tone: 'error' });
    }
  });

  useEffect(() => {
    const unsubscribe = userSession.backgroundErrors.subscribe((error) => showError(error));
    void userSession.photoImporter.importPendingPhotos();
    recoverPickedPhotos(userSession, photoPicker).then(
      (photoCount) => showLaunchNotice(photoCount),
      userSession.backgroundErrors.emit
    );
    return unsubscribe;
  }, [userSession, photoPicker]);
}
