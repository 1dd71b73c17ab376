import { neverRespond } from '../../test-support/fakeApi';
import { createPhone } from '../../test-support/fakePhone';
import { buildSignedReport, buildZone } from '../../test-support/localReportBuilders';
import { toReportLink } from '../utils/signing';

const linkedReport = buildSignedReport({ status: 'failed', failureReason: 'upload_failed' });
const report = buildSignedReport({
  linkedReport: toReportLink(linkedReport),
  zones: [buildZone({ note: 'Scratch', linkedZoneId: linkedReport.zones[0].id })],
});

it('sends a report without its link when the server does not find the linked report', async () => {
  const phone = createPhone();

  await phone.launchSignedIn([report]);

  expect([...phone.server.chargedReportIds]).toEqual([report.id]);
  expect(phone.server.submissions.get(report.id)).toMatchObject({
    linkedReportId: null,
    zones: [{ note: 'Scratch', linkedZoneId: null }],
  });
});

it('resumes after a kill between the PUT without the link and send', async () => {
  const phone = createPhone();
  phone.api.setRoutes({ 'POST /reports/{id}/send': neverRespond });
  await phone.launchSignedIn([report]);
  phone.api.setRoutes(phone.server.routes);

  await phone.restartApp();

  expect([...phone.server.chargedReportIds]).toEqual([report.id]);
});

it('does not drop the link to a report that is still on the phone', async () => {
  const phone = createPhone();

  await phone.launchSignedIn([linkedReport, report]);

  expect(phone.server.submissions.size).toBe(0);
});
