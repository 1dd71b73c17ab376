import { buildReportDetail } from './apiBuilders';
import { createJsonResponse } from './fakeApi';
import { renderScreen } from './renderScreen';
import type { RenderOptions } from './renderWithProviders';
import { ReportDetailScreen } from '../src/screens/reports/ReportDetailScreen';
import type { DeliveryResponse, ReportDetail } from '../src/types/api';

export const REPORT_ID = 'report-1';
export const SEND_ROUTE = 'POST /reports/{id}/send';
export const DELIVERIES_ROUTE = 'GET /reports/{id}/deliveries';

export function buildDelivery(overrides: Partial<DeliveryResponse> = {}): DeliveryResponse {
  return { email: 'camille@example.com', kind: 'client', state: 'sent', ...overrides };
}

/** The server has a sent report, changed by `overrides`, and accepts each submission. */
export function renderReportDetail(
  overrides: Partial<ReportDetail> = {},
  options: RenderOptions = {}
) {
  return renderScreen('ReportDetail', ReportDetailScreen, {
    params: { reportId: REPORT_ID },
    ...options,
    routes: {
      'GET /reports/{id}': buildReportDetail({ id: REPORT_ID, ...overrides }),
      'PUT /reports/{id}': {},
      [SEND_ROUTE]: createJsonResponse(202, {}),
      [DELIVERIES_ROUTE]: [buildDelivery()],
      ...options.routes,
    },
  });
}
