import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useUserSession } from '../contexts/SessionContext';
import { createDraftEditor } from '../services/draftEditor';

/** Returns the draft's edits as stable functions. An edit that exceeds a limit shows a toast. */
export function useDraftEditor(reportId: string) {
  const { photoPicker } = useServices();
  const userSession = useUserSession();
  return useMemo(
    () => createDraftEditor({ reportId, userSession, photoPicker, createId: randomUUID }),
    [reportId, userSession, photoPicker]
  );
}
