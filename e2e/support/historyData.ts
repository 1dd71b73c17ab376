import { buildClient, createSentReport, type ReportOptions } from './reports';
import type { TestUser } from './users';

const HOUR_MS = 3_600_000;

function buildReportOptions(
  subject: string,
  clientName: string,
  photoName: string,
  ageHours: number
): ReportOptions {
  return {
    subject,
    client: buildClient(clientName),
    signedAt: new Date(Date.now() - ageHours * HOUR_MS).toISOString(),
    zones: [{ name: 'Overview', condition: 'good', photoNames: [photoName] }],
  };
}

/** Sends one vehicle report and two housing reports. `user` needs three credits. */
export async function createHistory(user: TestUser): Promise<void> {
  await Promise.all([
    createSentReport(user, {
      ...buildReportOptions('14 rue des Lilas', 'Hugo Bernard', 'housing-living-room', 0.2),
      type: 'housing',
      direction: 'move_in',
    }),
    createSentReport(user, buildReportOptions('FT-209-ZA', 'Nadia Benali', 'vehicle-front', 24)),
    createSentReport(user, {
      ...buildReportOptions('3 quai Saint-Vincent', 'Léa Moreau', 'housing-kitchen', 24.3),
      type: 'housing',
      direction: 'move_out',
    }),
  ]);
}
