import type {
  CaptureSource,
  Condition,
  DamageMarker,
  Direction,
  Language,
  ReportField,
  ReportLink,
  ReportType,
  Signature,
} from './api';
import type { CapturedPhoto, StoredPhoto } from './appServices';

export const LOCAL_REPORT_SCHEMA_VERSION = 1;

export interface LocalPhoto extends StoredPhoto {
  id: string;
  takenAt: string;
  captureSource: CaptureSource;
  damageMarkers: DamageMarker[];
}

/** A captured photo that awaits resizing. `uri` is full-size, so lists show a placeholder instead. */
export interface PendingPhoto extends CapturedPhoto {
  id: string;
}

/** A zone of the linked report. Its photos are local files, so it can be shown offline. */
export interface LinkedZone {
  id: string;
  name: string;
  note: string;
  condition: Condition | null;
  photos: LocalPhoto[];
}

export interface LocalZone extends LinkedZone {
  linkedZoneId: string | null;
  pendingPhotos: PendingPhoto[];
}

/** A field with a blank label or value stays in the draft and is dropped at signing. */
export interface LocalReportField extends ReportField {
  id: string;
}

export interface ReportClient {
  id: string;
  name: string;
  email: string;
  phone: string | null;
}

export interface LinkedReportSnapshot extends ReportLink {
  reportFields: LocalReportField[];
  zones: LinkedZone[];
}

interface LocalReportBase {
  schemaVersion: typeof LOCAL_REPORT_SCHEMA_VERSION;
  id: string;
  workspaceId: string;
  type: ReportType;
  direction: Direction | null;
  subject: string;
  client: ReportClient;
  authorName: string;
  authorSignature: Signature | null;
  signerName: string;
  generalComment: string;
  reportFields: LocalReportField[];
  zones: LocalZone[];
  createdAt: string;
  /** Kept outside `zones`, so that an upload re-renders no photo list. */
  uploadedPhotoIds: string[];
}

export interface DraftReport extends LocalReportBase {
  status: 'draft';
  linkedReport: LinkedReportSnapshot | null;
}

export type UploadFailureReason =
  'upload_failed' | 'insufficient_credits' | 'removed_from_team' | 'rejected';

/** The only part of a signed report that changes after Confirm. */
export interface UploadState {
  status: 'sending' | 'failed';
  failureReason: UploadFailureReason | null;
  /** Failed attempts by photo id; the report's id counts those of `PUT` and `send`. */
  attemptCounts: Record<string, number>;
}

export interface SignedReport extends LocalReportBase, UploadState {
  linkedReport: ReportLink | null;
  signature: Signature;
  signedAt: string;
  language: Language;
  timeZone: string;
  idempotencyKey: string;
}

export type LocalReport = DraftReport | SignedReport;
