import { randomUUID } from 'node:crypto';

import type {
  AccountResponse,
  ClientResponse,
  MediaLink,
  PhotoDetail,
  PlanStatus,
  ReportDetail,
  ReportSummary,
  WorkspaceSummary,
  ZoneDetail,
} from '../src/types/api';

export const USER_ID = 'user-1';
export const WORKSPACE_ID = 'workspace-1';
export const CLIENT_ID = 'client-1';
export const SIGNED_AT = '2027-01-09T08:41:07.000Z';

const CLIENT = {
  id: CLIENT_ID,
  name: 'Camille Laurent',
  email: 'camille@example.com',
  phone: null,
};

const REPORT_HEADER = {
  type: 'vehicle',
  direction: null,
  status: 'sent',
  failureReason: null,
  subject: 'GH-482-KL',
  authorId: USER_ID,
  authorName: 'Marc Petit',
  signedAt: SIGNED_AT,
  linkedReportId: null,
} as const;

export function buildWorkspace(overrides: Partial<WorkspaceSummary> = {}): WorkspaceSummary {
  return {
    id: WORKSPACE_ID,
    name: 'Rhône Location',
    role: 'owner',
    plan: 'discovery',
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<AccountResponse> = {}): AccountResponse {
  return {
    id: USER_ID,
    email: 'marc@example.com',
    displayName: 'Marc Petit',
    hasPassword: false,
    workspaces: [buildWorkspace()],
    invitations: [],
    ...overrides,
  };
}

/** Discovery with its one credit. */
export function buildPlanStatus(overrides: Partial<PlanStatus> = {}): PlanStatus {
  return {
    plan: 'discovery',
    productId: null,
    store: null,
    expiredPlan: null,
    hasSeat: true,
    isUnlimited: false,
    remainingCreditCount: 1,
    discoveryCreditCount: 1,
    singleCreditCount: 0,
    periodAllowance: null,
    periodUsedCount: 0,
    periodStart: null,
    periodEnd: null,
    willRenew: false,
    seatLimit: 1,
    chargedReportIds: [],
    ...overrides,
  };
}

export function buildClient(overrides: Partial<ClientResponse> = {}): ClientResponse {
  const updatedAt = '2027-01-02T09:00:00.000Z';
  return { ...CLIENT, notes: null, updatedAt, lastReportAt: null, ...overrides };
}

export function buildMediaLink(key: string = randomUUID()): MediaLink {
  return { key, url: `https://media.example.com/${key}`, expiresAt: '2099-01-01T00:00:00.000Z' };
}

export function buildReportSummary(overrides: Partial<ReportSummary> = {}): ReportSummary {
  return {
    ...REPORT_HEADER,
    id: randomUUID(),
    clientId: CLIENT.id,
    clientName: CLIENT.name,
    hasBouncedDelivery: false,
    thumbnail: buildMediaLink(),
    ...overrides,
  };
}

export function buildPhotoDetail(overrides: Partial<PhotoDetail> = {}): PhotoDetail {
  return {
    id: randomUUID(),
    takenAt: '2027-01-09T08:32:00.000Z',
    captureSource: 'camera',
    width: 2048,
    height: 1536,
    damageMarkers: [],
    remoteKey: randomUUID(),
    thumbnail: buildMediaLink(),
    preview: buildMediaLink(),
    original: buildMediaLink(),
    ...overrides,
  };
}

export function buildZoneDetail(overrides: Partial<ZoneDetail> = {}): ZoneDetail {
  return {
    id: randomUUID(),
    name: 'Front',
    note: '',
    condition: null,
    linkedZoneId: null,
    photos: [buildPhotoDetail()],
    ...overrides,
  };
}

export function buildReportDetail(overrides: Partial<ReportDetail> = {}): ReportDetail {
  return {
    ...REPORT_HEADER,
    id: randomUUID(),
    reference: '7K3F-92QD',
    language: 'en',
    timeZone: 'Europe/Paris',
    client: CLIENT,
    signerName: CLIENT.name,
    generalComment: '',
    reportFields: [],
    createdAt: '2027-01-09T08:30:00.000Z',
    receivedAt: '2027-01-09T08:41:09.000Z',
    pdfKey: 'pdf-key',
    pdfFileName: 'GH-482-KL 2027-01-09.pdf',
    pdfSha256: '0'.repeat(64),
    pageCount: 2,
    previewPages: [buildMediaLink(), buildMediaLink()],
    linkedReport: null,
    followUpReports: [],
    zones: [buildZoneDetail()],
    ...overrides,
  };
}
