import { convertLocalReport, groupByDay, mergeHistoryItems } from './historyItems';
import { buildDraft, buildReportSummary, buildSignedReport, USER_ID } from '../../test-support';
import type { LocalReport } from '../types/localReport';

function buildLocalItem(report: LocalReport) {
  return convertLocalReport(report, USER_ID, (fileName) => `file:///${fileName}`);
}

it('orders local and server reports together, newest first', () => {
  const draft = buildLocalItem(buildDraft({ id: 'second', createdAt: '2027-01-08T10:00:00.000Z' }));
  const summaries = [
    buildReportSummary({ id: 'first', signedAt: '2027-01-09T10:00:00Z' }),
    buildReportSummary({ id: 'third', signedAt: '2027-01-07T10:00:00Z' }),
  ];

  const items = mergeHistoryItems([draft], summaries, {});

  expect(items.map(({ id }) => id)).toEqual(['first', 'second', 'third']);
});

it('lists a report that is both local and on the server once, in its local state', () => {
  const report = buildSignedReport({ status: 'failed' });
  const summary = buildReportSummary({ id: report.id, status: 'signed' });

  const items = mergeHistoryItems([buildLocalItem(report)], [summary], {});

  expect(items).toMatchObject([{ id: report.id, status: 'failed' }]);
});

it('applies the filters to local reports', () => {
  const localItems = [buildDraft({ subject: 'Camion bâché' }), buildDraft()].map(buildLocalItem);

  const items = mergeHistoryItems(localItems, [], { search: 'BACHE' });

  expect(items).toMatchObject([{ subject: 'Camion bâché' }]);
});

it('starts a new section at local midnight', () => {
  const dates = [
    new Date(2027, 0, 9, 23, 59),
    new Date(2027, 0, 9, 0, 1),
    new Date(2027, 0, 8, 23, 59),
  ];
  const items = dates.map((date) => buildLocalItem(buildDraft({ createdAt: date.toISOString() })));

  expect(groupByDay(items).map(({ data }) => data.length)).toEqual([2, 1]);
});
