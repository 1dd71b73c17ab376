import { LocalError } from './localError';
import { countPhotos } from './reportPhotos';
import { isSignatureEmpty, normalizeSignature } from './signature';
import { isBlank } from './text';
import { emailSchema } from './validation';
import type { ReportLink } from '../types/api';
import type { DraftReport, SignedReport } from '../types/localReport';

export type SigningRequirement =
  'zone' | 'content' | 'subject' | 'clientName' | 'clientEmail' | 'authorName' | 'signerName';

export type SigningDetails = Pick<
  SignedReport,
  'signature' | 'signedAt' | 'language' | 'timeZone' | 'idempotencyKey'
>;

/** Returns what the draft lacks before it can be signed, in the order the user should fix it. */
export function getMissingRequirements(draft: DraftReport): SigningRequirement[] {
  const hasContent = draft.zones.some((zone) => countPhotos([zone]) > 0 || !isBlank(zone.note));
  const requirements: [SigningRequirement, boolean][] = [
    ['zone', draft.zones.length > 0],
    ['content', hasContent],
    ['subject', !isBlank(draft.subject)],
    ['clientName', !isBlank(draft.client.name)],
    ['clientEmail', emailSchema.safeParse(draft.client.email).success],
    ['authorName', !isBlank(draft.authorName)],
    ['signerName', !isBlank(draft.signerName)],
  ];
  return requirements.filter(([, isMet]) => !isMet).map(([requirement]) => requirement);
}

export function toReportLink({ id, type, direction, subject, signedAt }: ReportLink): ReportLink {
  return { id, type, direction, subject, signedAt };
}

export function signDraft(draft: DraftReport, details: SigningDetails): SignedReport {
  const signature = normalizeSignature(details.signature);
  const missingRequirements = [
    ...getMissingRequirements(draft),
    ...(isSignatureEmpty(signature) ? ['signature'] : []),
  ];
  if (missingRequirements.length > 0) {
    throw new LocalError(
      'report_incomplete',
      `reportId=${draft.id} misses signing requirements: ${missingRequirements.join(', ')}`
    );
  }
  return {
    ...draft,
    ...details,
    signature,
    reportFields: draft.reportFields.filter(
      (field) => !isBlank(field.label) && !isBlank(field.value)
    ),
    // The server has the linked report; dropping its snapshot makes room for the signature.
    linkedReport: draft.linkedReport && toReportLink(draft.linkedReport),
    status: 'sending',
    failureReason: null,
    attemptCounts: {},
  };
}
