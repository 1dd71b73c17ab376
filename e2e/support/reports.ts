import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { callApi } from './api';
import { createFileForm, getPhotoPath } from './files';
import { SIGNATURE } from './signature';
import { createEmailAddress, type TestUser } from './users';
import type {
  ClientResponse,
  Condition,
  DamageMarker,
  ReportDetail,
  ReportSubmission,
} from '../../src/types/api';

interface ZoneOptions {
  name: string;
  note?: string;
  condition?: Condition;
  linkedZoneId?: string;
  /** Names of files in dev/photos, without the extension. */
  photoNames?: string[];
  /** Applies to the first photo. */
  damageMarkers?: DamageMarker[];
}

export interface ReportOptions extends Partial<Omit<ReportSubmission, 'zones'>> {
  zones?: ZoneOptions[];
}

const DEFAULT_ZONES: ZoneOptions[] = [
  { name: 'Front', condition: 'good', photoNames: ['vehicle-front'] },
  {
    name: 'Left side',
    note: 'Scratch on the front door.',
    condition: 'damaged',
    photoNames: ['vehicle-side'],
    damageMarkers: [{ x: 0.46, y: 0.64 }],
  },
];

/** The dev mailer bounces an `email` that starts with "bounce". */
export function buildClient(name: string, email = createEmailAddress(name)) {
  return { id: randomUUID(), name, email };
}

export function createClient(
  user: TestUser,
  name: string,
  details: Partial<Pick<ClientResponse, 'email' | 'phone' | 'notes'>> = {}
) {
  return callApi<ClientResponse>(user, 'POST', '/clients', { ...buildClient(name), ...details });
}

async function uploadZone(user: TestUser, options: ZoneOptions, takenAt: string) {
  const { photoNames = [], damageMarkers = [], ...zone } = options;
  const photos = photoNames.map(async (photoName, index) => {
    const id = randomUUID();
    const form = createFileForm(getPhotoPath(photoName));
    form.append('id', id);
    await callApi(user, 'POST', '/photos', form);
    return {
      id,
      takenAt,
      captureSource: 'camera' as const,
      damageMarkers: index === 0 ? damageMarkers : [],
    };
  });
  return { id: randomUUID(), note: '', ...zone, photos: await Promise.all(photos) };
}

/** Stores a vehicle report, changed by `options`, without sending it. Returns its id. */
export async function createSignedReport(
  user: TestUser,
  options: ReportOptions = {}
): Promise<string> {
  const {
    zones = DEFAULT_ZONES,
    client = buildClient('Camille Laurent') as ReportSubmission['client'],
    signedAt = new Date().toISOString(),
    ...overrides
  } = options;
  const submission: ReportSubmission = {
    type: 'vehicle',
    subject: 'GH-482-KL',
    language: 'en',
    timeZone: 'Europe/Paris',
    client: { id: client.id, name: client.name, email: client.email, phone: client.phone },
    authorName: user.displayName,
    signerName: client.name,
    createdAt: signedAt,
    signedAt,
    signature: SIGNATURE,
    zones: await Promise.all(zones.map((zone) => uploadZone(user, zone, signedAt))),
    ...overrides,
  };

  const reportId = randomUUID();
  await callApi(user, 'PUT', `/reports/${reportId}`, submission);
  return reportId;
}

/** Consumes a credit, and waits until the mail has gone and the preview pages exist. */
export async function createSentReport(
  user: TestUser,
  options: ReportOptions = {}
): Promise<ReportDetail> {
  const reportId = await createSignedReport(user, options);
  await callApi(user, 'POST', `/reports/${reportId}/send`, { idempotencyKey: randomUUID() });

  const getReport = () => callApi<ReportDetail>(user, 'GET', `/reports/${reportId}`);
  await expect
    .poll(async () => (await getReport()).previewPages, { intervals: [200], timeout: 60_000 })
    .not.toHaveLength(0);
  return getReport();
}
