import { noop } from '@tanstack/react-query';

import { deleteAccount, fetchAccount } from './accountService';
import { createApiClient } from './apiClient';
import { revokeToken } from './authService';
import { deleteOrphanedFiles } from './orphanedFiles';
import { removeAllItems } from './storage';
import {
  clearStoredSession,
  loadStoredSession,
  saveStoredSession,
  type StoredSession,
} from './storedSession';
import {
  closeUserSession,
  openUserSession,
  type SessionEnvironment,
  type UserSession,
} from './userSession';
import { createEmitter } from '../utils/emitter';
import { createSerialQueue } from '../utils/serialQueue';

export type SessionState =
  | { status: 'loading' | 'signedOut'; userSession?: undefined }
  | { status: 'signedIn'; userSession: UserSession };

/** Opens and closes user sessions, one transition at a time. */
export class SessionManager {
  private state: SessionState = { status: 'loading' };
  private readonly changes = createEmitter();
  private readonly enqueueTransition = createSerialQueue();

  constructor(private readonly environment: SessionEnvironment) {}

  readonly subscribe = this.changes.subscribe;

  readonly getState = (): SessionState => this.state;

  /** Opens the stored session without a request, so that the app starts offline. */
  restoreSession(): Promise<void> {
    return this.enqueueTransition(async () => {
      await this.sweepPhotoFiles();
      try {
        const storedSession = await loadStoredSession(this.environment);
        if (storedSession) return await this.openSession(storedSession);
      } catch (error) {
        // Signing in again rewrites the session, and finds the user's reports intact.
        console.warn('Cannot restore the stored session', error);
      }
      this.setState({ status: 'signedOut' });
    });
  }

  /** Stops all background work and keeps the stored session. */
  suspendSession(): Promise<void> {
    return this.enqueueTransition(async () => {
      if (this.state.userSession) await closeUserSession(this.state.userSession);
    });
  }

  readonly signIn = async (token: string): Promise<void> => {
    const { apiUrl, fetch } = this.environment;
    const account = await fetchAccount(createApiClient({ apiUrl, fetch, token }));
    await this.enqueueTransition(async () => {
      await this.closeSession();
      await saveStoredSession(this.environment, { token, account });
      await this.openSession({ token, account });
    });
  };

  /** Keeps the user's drafts and queue, and clears the cached lists. */
  readonly signOut = (): Promise<void> =>
    this.enqueueTransition(() => {
      // Sign-out works offline; a token that is not revoked expires on the server.
      if (this.state.userSession) revokeToken(this.state.userSession.apiClient).catch(noop);
      return this.closeSession();
    });

  readonly deleteAccount = async ({ apiClient, userStorage }: UserSession): Promise<void> => {
    await deleteAccount(apiClient);
    await this.enqueueTransition(async () => {
      await this.closeSession();
      await removeAllItems(userStorage);
      await this.sweepPhotoFiles();
    });
  };

  private async openSession(storedSession: StoredSession): Promise<void> {
    const userSession = await openUserSession(this.environment, storedSession, () =>
      this.enqueueTransition(async () => {
        // A late 401 for an earlier session must not end the current one.
        if (this.state.userSession?.token === storedSession.token) await this.closeSession();
      })
    );
    this.setState({ status: 'signedIn', userSession });
  }

  private async closeSession(): Promise<void> {
    const { userSession } = this.state;
    if (!userSession) return;
    try {
      await closeUserSession(userSession);
      await Promise.all([
        clearStoredSession(this.environment),
        userSession.queryPersistence.removeStoredCache(),
        // A failure must not keep an account deletion from erasing the user's reports.
        this.environment.clearFileCache().catch(noop),
      ]);
    } finally {
      this.setState({ status: 'signedOut' });
    }
  }

  private sweepPhotoFiles(): Promise<void> {
    const { storage, photoFileStore } = this.environment;
    // A failed sweep only delays the cleanup until the next launch.
    return deleteOrphanedFiles(storage, photoFileStore).catch(noop);
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.changes.emit();
  }
}
