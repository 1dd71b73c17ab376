import { randomUUID } from 'node:crypto';

import { copyToWorkspace, createLinkedDraft } from './reportCreation';
import { getFileNames, getPhotos } from './reportPhotos';
import { buildLinkedSnapshot, buildSignedReport } from '../../test-support/localReportBuilders';
import type { SignedReport } from '../types/localReport';

describe('createLinkedDraft', () => {
  it.each([
    ['Bailleur', 'SCI Bellecour', 'SCI Bellecour'],
    ['Serial number', 'SN-88213', 'SN-88213'],
    ['Keys', '3', ''],
    ['Deposit', '€300', ''],
  ])('initializes the field %s of %j with %j', (label, value, expectedValue) => {
    const { client, workspaceId, authorName, createdAt } = buildSignedReport();
    const snapshot = buildLinkedSnapshot({ reportFields: [{ id: 'field-1', label, value }] });

    const draft = createLinkedDraft(snapshot, client, {
      workspaceId,
      authorName,
      createdAt,
      createId: randomUUID,
    });

    expect(draft.reportFields[0].value).toBe(expectedValue);
  });
});

describe('copyToWorkspace', () => {
  const report = buildSignedReport({ status: 'failed', linkedReport: buildLinkedSnapshot() });
  const copy = copyToWorkspace(report, 'workspace-2', randomUUID);

  function getIds(signedReport: SignedReport) {
    const { client, zones, idempotencyKey } = signedReport;
    return [
      idempotencyKey,
      ...[signedReport, client, ...zones, ...getPhotos(signedReport)].map(({ id }) => id),
    ];
  }

  it('shares no id with the original', () => {
    expect(getIds(copy).filter((id) => getIds(report).includes(id))).toEqual([]);
  });

  it('keeps the signature, the signing time and the photo files', () => {
    expect(copy).toMatchObject({ signature: report.signature, signedAt: report.signedAt });
    expect(getFileNames(copy)).toEqual(getFileNames(report));
  });

  it('is queued in the new workspace with no linked report', () => {
    expect(copy).toMatchObject({
      status: 'sending',
      workspaceId: 'workspace-2',
      linkedReport: null,
    });
  });
});
