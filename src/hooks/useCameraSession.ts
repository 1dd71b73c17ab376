import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useDeferredRemoval } from './useDeferredRemoval';
import { useDraftEditor } from './useDraftEditor';
import { useTranslation } from '../contexts/LanguageContext';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import type { CameraPreviewHandle } from '../types/appServices';
import type { LocalZone } from '../types/localReport';

// A native capture that never settles must not keep the user on the screen.
const CAPTURE_TIMEOUT_MS = 10_000;

/**
 * Runs the preview while the screen is focused. Unmounting the preview aborts a capture, so it and
 * the screen stay mounted until each pending capture has settled.
 */
export function useCameraSession(reportId: string, hasPermission: boolean) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { haptics } = useServices();
  const { addPhotos } = useDraftEditor(reportId);
  const isFocused = useIsFocused();
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [previewStatus, setPreviewStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [shotCount, setShotCount] = useState(0);
  const [pendingCaptureCount, setPendingCaptureCount] = useState(0);

  const isCapturing = pendingCaptureCount > 0;
  const isPreviewMounted = hasPermission && (isFocused || isCapturing);
  if (!isPreviewMounted && previewStatus !== 'starting') setPreviewStatus('starting');
  useDeferredRemoval(isCapturing);

  useEffect(() => {
    if (pendingCaptureCount === 0) return;
    const timer = setTimeout(() => {
      setPendingCaptureCount(0);
      setPreviewStatus('failed');
    }, CAPTURE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pendingCaptureCount]);

  async function takePhoto({ id, name }: Pick<LocalZone, 'id' | 'name'>) {
    if (!previewRef.current) return;
    haptics.playImpact();
    setShotCount((count) => count + 1);
    setPendingCaptureCount((count) => count + 1);
    try {
      addPhotos(id, [await previewRef.current.takePhoto()]);
    } catch {
      showToast({ message: t('capture.camera.captureFailed', { name }), tone: 'error' });
    }
    setPendingCaptureCount((count) => Math.max(count - 1, 0));
  }

  return {
    previewRef,
    previewStatus,
    isPreviewMounted,
    shotCount,
    takePhoto,
    markPreviewReady: useCallback(() => setPreviewStatus('ready'), []),
    markPreviewFailed: useCallback(() => setPreviewStatus('failed'), []),
    restartPreview: () => setPreviewStatus('starting'),
  };
}
