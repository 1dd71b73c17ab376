import { onlineManager, type QueryClient } from '@tanstack/react-query';

import { createApiClient, type ApiClient, type Fetch } from './apiClient';
import { LocalReportStore } from './localReportStore';
import { PhotoImporter } from './photoImporter';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { startQueryPersistence, type QueryPersistence } from './queryPersistence';
import { cacheSentReport } from './sentReportCache';
import { createUserStorage, type KeyValueStorage } from './storage';
import type { StoredSession } from './storedSession';
import { UploadQueue } from './uploadQueue';
import { ACTIVE_WORKSPACE_KEY } from '../constants/storageKeys';
import type { AppServices } from '../types/appServices';
import { createEmitter, type Emitter } from '../utils/emitter';
import type { IdGenerator } from '../utils/reportCreation';

export interface SessionEnvironment extends Pick<
  AppServices,
  'apiUrl' | 'tokenStore' | 'photoFileStore' | 'clearFileCache'
> {
  storage: KeyValueStorage;
  fetch: Fetch;
  createId: IdGenerator;
}

/** All that belongs to one signed-in user. Nothing in it is shared with the next user. */
export interface UserSession extends StoredSession {
  apiClient: ApiClient;
  queryClient: QueryClient;
  queryPersistence: QueryPersistence;
  /** Kept at sign-out, erased with the account. */
  userStorage: KeyValueStorage;
  localReportStore: LocalReportStore;
  photoImporter: PhotoImporter;
  uploadQueue: UploadQueue;
  /** Failures of autosaves and photo imports, which have no caller to reject to. */
  backgroundErrors: Emitter<unknown>;
  initialWorkspaceId: string | null;
  unreadableReportCount: number;
}

export async function openUserSession(
  { apiUrl, fetch, storage, photoFileStore, createId }: SessionEnvironment,
  { token, account }: StoredSession,
  onUnauthorized: () => void
): Promise<UserSession> {
  const userStorage = createUserStorage(storage, account.id);
  const backgroundErrors = createEmitter<unknown>();
  const queryClient = createQueryClient();
  const apiClient = createApiClient({
    apiUrl,
    fetch,
    token,
    onReachabilityChange: (isReachable) => onlineManager.setOnline(isReachable),
    onApiError: ({ code }) => {
      if (code === 'unauthorized') onUnauthorized();
      // The user's memberships or roles have changed.
      if (code === 'workspace_not_found' || code === 'manager_required') {
        void queryClient.invalidateQueries({ queryKey: queryKeys.account });
      }
    },
  });

  const localReportStore = new LocalReportStore({
    storage: userStorage,
    photoFileStore,
    onSaveError: backgroundErrors.emit,
  });
  const [{ unreadableReportCount }, initialWorkspaceId, queryPersistence] = await Promise.all([
    localReportStore.loadReports(),
    userStorage.getItem(ACTIVE_WORKSPACE_KEY),
    startQueryPersistence(queryClient, userStorage),
  ]);

  const photoImporter = new PhotoImporter({
    localReportStore,
    photoFileStore,
    createId,
    onImportError: backgroundErrors.emit,
  });
  const uploadQueue = new UploadQueue({
    apiClient,
    localReportStore,
    photoFileStore,
    onReportSent: (report, signal) =>
      cacheSentReport({ apiClient, queryClient, queryPersistence }, report, signal),
  });
  uploadQueue.start();

  return {
    token,
    account,
    apiClient,
    queryClient,
    queryPersistence,
    userStorage,
    localReportStore,
    photoImporter,
    uploadQueue,
    backgroundErrors,
    initialWorkspaceId,
    unreadableReportCount,
  };
}

export async function closeUserSession(userSession: UserSession): Promise<void> {
  userSession.uploadQueue.stop();
  userSession.queryPersistence.stop();
  await userSession.photoImporter.importPendingPhotos();
  await userSession.localReportStore.unloadReports();
}
