import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useUpdateProfile } from './useAccountMutations';
import { useDraftEditor } from './useDraftEditor';
import { useAccount } from '../contexts/AccountContext';
import { useUserSession } from '../contexts/SessionContext';

/** The draft takes the profile's name. Without one, Review asks for it and saves it to the profile. */
export function useAuthorName(reportId: string) {
  const { displayName } = useAccount().account;
  const { localReportStore } = useUserSession();
  const { setAuthorName } = useDraftEditor(reportId);
  const profileUpdate = useUpdateProfile();
  // Signing never waits for this request: offline, it stays paused until the reconnection.
  const deferredUpdate = useMutation({
    mutationFn: (name: string) => profileUpdate.mutateAsync({ displayName: name }),
    networkMode: 'online',
  });
  // The field stays after the save, so that a typing error can still be corrected.
  const [isAuthorNameRequested] = useState(displayName === '');

  useEffect(() => {
    const draft = localReportStore.getDraft(reportId);
    // Until the reconnection, a name typed offline exists only in the reports signed with it.
    const queuedReport = localReportStore.getReports().find(({ status }) => status !== 'draft');
    const knownName = displayName || draft?.authorName || queuedReport?.authorName;
    if (draft && knownName) setAuthorName(knownName);
  }, [displayName, localReportStore, reportId, setAuthorName]);

  function saveAuthorName() {
    const authorName = localReportStore.getDraft(reportId)?.authorName.trim();
    if (authorName && authorName !== displayName) deferredUpdate.mutate(authorName);
  }

  return { isAuthorNameRequested, saveAuthorName };
}
