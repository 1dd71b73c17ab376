import { randomUUID } from 'node:crypto';

import { buildAccount } from './apiBuilders';
import { API_URL, FakeApi, neverRespond } from './fakeApi';
import { FakeReportServer } from './fakeReportServer';
import { createFakeServices } from './fakeServices';
import { buildSigningDetails } from './localReportBuilders';
import { MemoryStorage } from './memoryStorage';
import { storeLocalReports, TOKEN } from './phoneState';
import type { Fetch } from '../src/services/apiClient';
import { createDraftEditor } from '../src/services/draftEditor';
import { confirmReport } from '../src/services/reportConfirmation';
import { SessionManager } from '../src/services/sessionManager';
import { saveStoredSession } from '../src/services/storedSession';
import type { UserSession } from '../src/services/userSession';
import type { LocalReport } from '../src/types/localReport';

interface AppProcess {
  isAlive: boolean;
}

/** Once the process is dead, a call on the returned object has no effect and never returns. */
function bindToProcess<Target extends object>(target: Target, appProcess: AppProcess): Target {
  return new Proxy(target, {
    get: (_target, name) => (appProcess.isAlive ? Reflect.get(target, name) : neverRespond),
  });
}

/** Runs pending promises, and the timers due within `durationMs`. Requires Jest's fake timers. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** The app's real services without React, on storage and files that survive a restart. */
export class FakePhone {
  readonly storage = new MemoryStorage();
  readonly services = createFakeServices();
  readonly photoFileStore = this.services.photoFileStore;
  readonly server = new FakeReportServer();
  readonly api = new FakeApi();
  fetch: Fetch = this.api.fetch;
  appProcess: AppProcess = { isAlive: false };
  sessionManager!: SessionManager;

  constructor() {
    this.api.setRoutes(this.server.routes);
  }

  get session(): UserSession {
    return this.sessionManager.getState().userSession!;
  }

  async launchApp(): Promise<void> {
    const appProcess = { isAlive: true };
    this.appProcess = appProcess;
    this.sessionManager = new SessionManager({
      apiUrl: API_URL,
      storage: bindToProcess(this.storage, appProcess),
      photoFileStore: bindToProcess(this.photoFileStore, appProcess),
      fetch: (request, init) => (appProcess.isAlive ? this.fetch(request, init) : neverRespond()),
      tokenStore: this.services.tokenStore,
      clearFileCache: this.services.clearFileCache,
      createId: randomUUID,
    });
    await this.sessionManager.restoreSession();
    await advanceTime();
  }

  async launchSignedIn(localReports: LocalReport[] = []): Promise<void> {
    const stores = { ...this.services, storage: this.storage };
    await saveStoredSession(stores, { token: TOKEN, account: buildAccount() });
    await storeLocalReports(stores, localReports);
    await this.launchApp();
  }

  killApp(): void {
    this.appProcess.isAlive = false;
    jest.clearAllTimers();
  }

  async restartApp(): Promise<void> {
    this.killApp();
    await this.launchApp();
  }

  getReport(reportId: string): LocalReport | undefined {
    return this.session.localReportStore.getReport(reportId);
  }

  getEditor(reportId: string) {
    const { photoPicker } = this.services;
    return createDraftEditor({
      reportId,
      userSession: this.session,
      photoPicker,
      createId: randomUUID,
    });
  }

  confirmReport(reportId: string, details = buildSigningDetails()): Promise<void> {
    return confirmReport(
      { ...this.session, photoFileStore: this.photoFileStore },
      reportId,
      details
    );
  }

  /** Returns an array that receives each later background error of the current session. */
  recordBackgroundErrors(): unknown[] {
    const errors: unknown[] = [];
    this.session.backgroundErrors.subscribe((error) => errors.push(error));
    return errors;
  }
}

/** Installs fresh fake timers, which also discards those of the previous test. */
export function createPhone(): FakePhone {
  jest.useFakeTimers();
  return new FakePhone();
}

export async function launchOffline(localReports: LocalReport[]): Promise<FakePhone> {
  const phone = createPhone();
  phone.api.isOffline = true;
  await phone.launchSignedIn(localReports);
  return phone;
}
