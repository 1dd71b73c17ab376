import { USER_ID } from '../../test-support/apiBuilders';
import { advanceTime, launchOffline } from '../../test-support/fakePhone';
import { buildLargestDraft, OVERSIZED_SIGNATURE } from '../../test-support/largestReport';
import {
  buildDraft,
  buildLinkedSnapshot,
  buildSignedReport,
  buildSigningDetails,
} from '../../test-support/localReportBuilders';
import { getUserKeyPrefix, REPORT_KEY_PREFIX } from '../constants/storageKeys';
import type { LocalReport } from '../types/localReport';
import { getFileNames } from '../utils/reportPhotos';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

function getStorageKey(reportId: string) {
  return getUserKeyPrefix(USER_ID) + REPORT_KEY_PREFIX + reportId;
}

describe('autosave', () => {
  it('keeps an edit across a restart', async () => {
    const draft = buildDraft();
    const phone = await launchOffline([draft]);

    phone.getEditor(draft.id).setZoneNote(draft.zones[0].id, 'Scratch');
    await advanceTime();
    await phone.restartApp();

    expect(phone.getReport(draft.id)?.zones[0].note).toBe('Scratch');
  });

  it('writes a burst of edits once, to the key of that report alone', async () => {
    const draft = buildDraft();
    const phone = await launchOffline([draft, buildDraft()]);
    const setItem = jest.spyOn(phone.storage, 'setItem');

    ['A', 'AB', 'ABC'].forEach((subject) => phone.getEditor(draft.id).setSubject(subject));
    await advanceTime();

    expect(setItem.mock.calls).toEqual([[getStorageKey(draft.id), expect.stringContaining('ABC')]]);
  });

  it('reports a failed write and keeps the edit in memory', async () => {
    const draft = buildDraft();
    const phone = await launchOffline([draft]);
    const errors = phone.recordBackgroundErrors();
    phone.storage.isFull = true;

    phone.getEditor(draft.id).setSubject('FT-209-ZA');
    await advanceTime();

    expect(errors).toMatchObject([{ code: 'storage_write_failed' }]);
    expect(phone.getReport(draft.id)?.subject).toBe('FT-209-ZA');
  });

  it('repeats a failed write with the next save', async () => {
    const draft = buildDraft();
    const phone = await launchOffline([draft]);
    phone.storage.isFull = true;
    phone.getEditor(draft.id).setSubject('FT-209-ZA');
    await advanceTime();

    phone.storage.isFull = false;
    await phone.session.localReportStore.saveChanges();

    expect(phone.storage.items.get(getStorageKey(draft.id))).toContain('FT-209-ZA');
  });

  it("keeps the largest linked report under Android's size limit for a value", async () => {
    const { zones, reportFields } = buildLargestDraft();
    const linkedReport = buildLinkedSnapshot({ zones, reportFields });
    const draft = { ...buildLargestDraft(), linkedReport };
    const phone = await launchOffline([draft]);
    const setItem = jest.spyOn(phone.storage, 'setItem');

    phone.getEditor(draft.id).setAuthorSignature(OVERSIZED_SIGNATURE);
    await phone.confirmReport(draft.id, buildSigningDetails({ signature: OVERSIZED_SIGNATURE }));

    const byteCounts = setItem.mock.calls.map(([, value]) => Buffer.byteLength(value));
    expect(byteCounts).toHaveLength(2);
    expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
  });
});

describe('a signed report', () => {
  it('ignores edits', async () => {
    const report = buildSignedReport();
    const phone = await launchOffline([report]);

    phone.getEditor(report.id).setSubject('Changed');

    expect(phone.getReport(report.id)).toEqual(report);
  });

  it('cannot be deleted as a draft', async () => {
    const report = buildSignedReport();
    const phone = await launchOffline([report]);

    const deletion = phone.session.localReportStore.deleteDraft(report.id);

    await expect(deletion).rejects.toMatchObject({ code: 'draft_not_found' });
  });
});

describe('deleting a draft', () => {
  it('deletes its stored value and its files', async () => {
    const draft = buildDraft({ linkedReport: buildLinkedSnapshot() });
    const phone = await launchOffline([draft]);

    await phone.session.localReportStore.deleteDraft(draft.id);

    expect(phone.storage.items.has(getStorageKey(draft.id))).toBe(false);
    expect(phone.photoFileStore.listFileNames()).toEqual([]);
  });

  it('keeps the files of the queued report that it is linked to', async () => {
    const report = buildSignedReport();
    const draft = buildDraft({ linkedReport: buildLinkedSnapshot({ zones: report.zones }) });
    const phone = await launchOffline([report, draft]);

    await phone.session.localReportStore.deleteDraft(draft.id);

    expect(phone.photoFileStore.listFileNames()).toEqual(getFileNames(report));
  });
});

describe.each([
  ['a corrupt report', (report: LocalReport) => JSON.stringify(report).slice(0, -20)],
  [
    'a report with a newer schema version',
    (report: LocalReport) => JSON.stringify({ ...report, schemaVersion: 2 }),
  ],
])('%s', (_name, serializeReport) => {
  const [unreadableReport, draft] = [buildSignedReport(), buildDraft()];

  async function launchWithUnreadableReport() {
    const phone = await launchOffline([unreadableReport, draft]);
    phone.storage.items.set(getStorageKey(unreadableReport.id), serializeReport(unreadableReport));
    await phone.restartApp();
    return phone;
  }

  it('does not prevent the others from loading', async () => {
    const { session } = await launchWithUnreadableReport();

    expect(session.localReportStore.getReports()).toEqual([draft]);
    expect(session.unreadableReportCount).toBe(1);
  });

  it('keeps its stored value and its files', async () => {
    const { storage, photoFileStore } = await launchWithUnreadableReport();

    expect(storage.items.get(getStorageKey(unreadableReport.id))).toBe(
      serializeReport(unreadableReport)
    );
    expect(photoFileStore.listFileNames()).toEqual([unreadableReport, draft].flatMap(getFileNames));
  });
});
