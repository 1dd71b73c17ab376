import { randomUUID } from 'node:crypto';

import { CLIENT_ID, SIGNED_AT, WORKSPACE_ID } from './apiBuilders';
import type { Signature } from '../src/types/api';
import type { CapturedPhoto } from '../src/types/appServices';
import type {
  DraftReport,
  LinkedReportSnapshot,
  LocalPhoto,
  LocalZone,
  SignedReport,
} from '../src/types/localReport';
import { getPhotoFileNames } from '../src/utils/photoFileNames';
import { createDraft } from '../src/utils/reportCreation';
import { signDraft, type SigningDetails } from '../src/utils/signing';
import { createZone } from '../src/utils/zoneEdits';

const TAKEN_AT = '2027-01-09T08:32:00.000Z';

export function buildCapturedPhoto(overrides: Partial<CapturedPhoto> = {}): CapturedPhoto {
  const uri = `file:///cache/${randomUUID()}.jpg`;
  return { uri, takenAt: TAKEN_AT, captureSource: 'camera', ...overrides };
}

export function buildPhoto({
  id = randomUUID(),
  ...overrides
}: Partial<LocalPhoto> = {}): LocalPhoto {
  return {
    id,
    ...getPhotoFileNames(id),
    width: 2048,
    height: 1536,
    takenAt: TAKEN_AT,
    captureSource: 'camera',
    damageMarkers: [],
    ...overrides,
  };
}

export function buildPhotos(photoCount: number): LocalPhoto[] {
  return Array.from({ length: photoCount }, () => buildPhoto());
}

export function buildZone(overrides: Partial<LocalZone> = {}): LocalZone {
  return { ...createZone(randomUUID(), 'Front'), ...overrides };
}

export function buildSignature(overrides: Partial<Signature> = {}): Signature {
  const stroke = [
    { x: 20, y: 80 },
    { x: 190, y: 120 },
  ];
  return { width: 350, height: 520, strokes: [stroke], ...overrides };
}

export function buildSigningDetails(overrides: Partial<SigningDetails> = {}): SigningDetails {
  return {
    signature: buildSignature(),
    signedAt: SIGNED_AT,
    language: 'en',
    timeZone: 'Europe/Paris',
    idempotencyKey: randomUUID(),
    ...overrides,
  };
}

/** A vehicle draft that is ready to sign: one zone with one photo. */
export function buildDraft(overrides: Partial<DraftReport> = {}): DraftReport {
  const draft = createDraft(
    {
      type: 'vehicle',
      direction: null,
      subject: 'GH-482-KL',
      client: { id: CLIENT_ID, name: 'Camille Laurent', email: 'camille@example.com', phone: null },
      zoneNames: [],
    },
    {
      workspaceId: WORKSPACE_ID,
      authorName: 'Marc Petit',
      createdAt: '2027-01-09T08:30:00.000Z',
      createId: randomUUID,
    }
  );
  return { ...draft, zones: [buildZone({ photos: [buildPhoto()] })], ...overrides };
}

export function buildSignedReport(overrides: Partial<SignedReport> = {}): SignedReport {
  return { ...signDraft(buildDraft(), buildSigningDetails()), ...overrides };
}

export function buildLinkedSnapshot(
  overrides: Partial<LinkedReportSnapshot> = {}
): LinkedReportSnapshot {
  return {
    id: randomUUID(),
    type: 'vehicle',
    direction: null,
    subject: 'GH-482-KL',
    signedAt: '2027-01-02T09:00:00.000Z',
    reportFields: [],
    zones: [buildZone({ condition: 'good', photos: [buildPhoto()] })],
    ...overrides,
  };
}
