import { failRequest, neverRespond } from './fakeApi';
import { advanceTime, createPhone, type FakePhone } from './fakePhone';
import type { DraftReport } from '../src/types/localReport';

const TICK_MS = 30_000;
const MAX_TICK_COUNT = 500;

type RequestFault = (
  deliverRequest: () => Promise<Response>,
  phone: FakePhone
) => Promise<Response>;

function killApp(phone: FakePhone): Promise<never> {
  phone.killApp();
  return neverRespond();
}

export const REQUEST_FAULTS = {
  none: (deliverRequest) => deliverRequest(),
  lostRequest: failRequest,
  lostResponse: (deliverRequest) => deliverRequest().then(failRequest),
  captivePortal: async () => new Response('{"captive":true}', { status: 200 }),
  killBeforeRequest: (_deliverRequest, phone) => killApp(phone),
  killBeforeResponse: (deliverRequest, phone) => deliverRequest().then(() => killApp(phone)),
  photoEviction: (deliverRequest, { server }) => {
    if (server.submissions.size === 0) server.filesByPhotoId.clear();
    return deliverRequest();
  },
} satisfies Record<string, RequestFault>;

type WriteFault = (applyWrite: () => Promise<void>, phone: FakePhone) => Promise<void>;

export const WRITE_FAULTS = {
  none: (applyWrite) => applyWrite(),
  failedWrite: () => Promise.reject(new Error('disk I/O error')),
  killBeforeWrite: (_applyWrite, phone) => killApp(phone),
  killAfterWrite: (applyWrite, phone) => applyWrite().then(() => killApp(phone)),
} satisfies Record<string, WriteFault>;

/** Each request and each storage write takes the next fault of its list; later ones succeed. */
interface FaultSchedule {
  requestFaults: (keyof typeof REQUEST_FAULTS)[];
  writeFaults: (keyof typeof WRITE_FAULTS)[];
  confirmTickIndex: number;
}

function injectRequestFaults(phone: FakePhone, [...faults]: FaultSchedule['requestFaults']) {
  phone.fetch = (request, init) =>
    REQUEST_FAULTS[faults.shift() ?? 'none'](() => phone.api.fetch(request, init), phone);
}

function injectWriteFaults(phone: FakePhone, [...faults]: FaultSchedule['writeFaults']) {
  const { storage } = phone;
  const runWrite = (changeItems: () => unknown) =>
    WRITE_FAULTS[faults.shift() ?? 'none'](async () => void changeItems(), phone);
  storage.setItem = (key, value) => runWrite(() => storage.items.set(key, value));
  storage.removeItem = (key) => runWrite(() => storage.items.delete(key));
}

/**
 * Plays a user who signs `draft`, reopens the app after each kill, confirms again if the draft is
 * still unsigned, and taps Resend on a failure, until the report has left the phone.
 */
export async function runFaultSchedule(
  draft: DraftReport,
  schedule: FaultSchedule
): Promise<FakePhone> {
  const phone = createPhone();
  injectRequestFaults(phone, schedule.requestFaults);
  await phone.launchSignedIn([draft]);
  injectWriteFaults(phone, schedule.writeFaults);

  for (let tickIndex = 0; tickIndex < MAX_TICK_COUNT; tickIndex++) {
    while (!phone.appProcess.isAlive) await phone.launchApp();
    const status = phone.getReport(draft.id)?.status;
    if (status === undefined) break;
    if (status === 'failed') phone.session.uploadQueue.retryReport(draft.id);
    if (status === 'draft' && tickIndex >= schedule.confirmTickIndex) {
      phone.confirmReport(draft.id).catch(() => {});
    }
    await advanceTime(TICK_MS);
  }
  return phone;
}
