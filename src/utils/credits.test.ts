import { getCreditBalance } from './credits';
import { buildPlanStatus, WORKSPACE_ID } from '../../test-support/apiBuilders';
import { buildDraft, buildSignedReport } from '../../test-support/localReportBuilders';

const chargedReport = buildSignedReport();

it.each([
  ['a draft', buildDraft(), 1],
  ['a queued report', buildSignedReport(), 0],
  ['a failed report', buildSignedReport({ status: 'failed' }), 0],
  ['a report that the server has charged', chargedReport, 1],
  ["another workspace's report", buildSignedReport({ workspaceId: 'workspace-2' }), 1],
])('computes what remains of one credit beside %s', (_name, report, expectedCreditCount) => {
  const planStatus = buildPlanStatus({ chargedReportIds: [chargedReport.id] });

  const { remainingCreditCount } = getCreditBalance(planStatus, [report], WORKSPACE_ID);

  expect(remainingCreditCount).toBe(expectedCreditCount);
});

it('always has a credit on an unlimited plan', () => {
  const planStatus = buildPlanStatus({ isUnlimited: true, remainingCreditCount: 0 });

  expect(getCreditBalance(planStatus, [buildSignedReport()], WORKSPACE_ID).hasCredit).toBe(true);
});
