import { findFieldSuggestion } from './reportFields';
import { limitText } from './text';
import { createZone } from './zoneEdits';
import { MAX_SUBJECT_LENGTH } from '../constants/limits';
import {
  LOCAL_REPORT_SCHEMA_VERSION,
  type DraftReport,
  type LinkedReportSnapshot,
  type ReportClient,
  type SignedReport,
} from '../types/localReport';

export type IdGenerator = () => string;

export interface DraftSetup extends Pick<DraftReport, 'type' | 'direction' | 'subject' | 'client'> {
  zoneNames: string[];
  fieldLabels?: string[];
}

export interface DraftContext extends Pick<
  DraftReport,
  'workspaceId' | 'authorName' | 'createdAt'
> {
  createId: IdGenerator;
}

export function createDraft(setup: DraftSetup, context: DraftContext): DraftReport {
  const { createId, workspaceId, authorName, createdAt } = context;
  const { id, name, email, phone } = setup.client;
  return {
    schemaVersion: LOCAL_REPORT_SCHEMA_VERSION,
    id: createId(),
    status: 'draft',
    workspaceId,
    type: setup.type,
    direction: setup.type === 'housing' ? setup.direction : null,
    subject: limitText(setup.subject, MAX_SUBJECT_LENGTH),
    client: { id, name, email, phone },
    authorName,
    authorSignature: null,
    signerName: name,
    generalComment: '',
    reportFields: (setup.fieldLabels ?? []).map((label) => ({ id: createId(), label, value: '' })),
    zones: setup.zoneNames.map((zoneName) => createZone(createId(), zoneName)),
    linkedReport: null,
    createdAt,
    uploadedPhotoIds: [],
  };
}

/** Creates the move-out or return draft of `linkedReport`: its zones and fields, to be filled in. */
export function createLinkedDraft(
  linkedReport: LinkedReportSnapshot,
  client: ReportClient,
  context: DraftContext
): DraftReport {
  const { type, subject, zones, reportFields } = linkedReport;
  return {
    ...createDraft({ type, direction: 'move_out', subject, client, zoneNames: [] }, context),
    linkedReport,
    zones: zones.map((zone) => createZone(context.createId(), zone.name, zone.id)),
    // A field keeps the id of its counterpart in the snapshot, which holds the earlier value.
    reportFields: reportFields.map((field) => ({
      ...field,
      value: findFieldSuggestion(field.label)?.isConstant ? field.value : '',
    })),
  };
}

export function removeLink(report: SignedReport): SignedReport {
  const zones = report.zones.map((zone) => ({ ...zone, linkedZoneId: null }));
  return { ...report, linkedReport: null, zones };
}

/** Returns a queued copy with the same content and files, new ids and no linked report. */
export function copyToWorkspace(
  report: SignedReport,
  workspaceId: string,
  createId: IdGenerator
): SignedReport {
  return removeLink({
    ...report,
    id: createId(),
    workspaceId,
    idempotencyKey: createId(),
    client: { ...report.client, id: createId() },
    zones: report.zones.map((zone) => ({
      ...zone,
      id: createId(),
      photos: zone.photos.map((photo) => ({ ...photo, id: createId() })),
    })),
    uploadedPhotoIds: [],
    status: 'sending',
    failureReason: null,
    attemptCounts: {},
  });
}
