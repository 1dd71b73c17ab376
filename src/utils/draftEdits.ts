import { hasItem, removeItem, updateItem } from './arrays';
import { assertWithinLimit } from './draftLimits';
import { isSignatureEmpty, normalizeSignature } from './signature';
import { limitText } from './text';
import {
  MAX_FIELD_LABEL_LENGTH,
  MAX_FIELD_VALUE_LENGTH,
  MAX_GENERAL_COMMENT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SUBJECT_LENGTH,
} from '../constants/limits';
import type { Signature } from '../types/api';
import type { DraftReport, LocalReportField, ReportClient } from '../types/localReport';

export function setSubject(draft: DraftReport, subject: string): DraftReport {
  return { ...draft, subject: limitText(subject, MAX_SUBJECT_LENGTH) };
}

/** The signer's name follows the client unless the user has typed another. */
export function setClient(
  draft: DraftReport,
  { id, name, email, phone }: ReportClient
): DraftReport {
  const signerName = draft.signerName === draft.client.name ? name : draft.signerName;
  return { ...draft, client: { id, name, email, phone }, signerName };
}

export function setGeneralComment(draft: DraftReport, generalComment: string): DraftReport {
  return { ...draft, generalComment: limitText(generalComment, MAX_GENERAL_COMMENT_LENGTH) };
}

export function setSignerName(draft: DraftReport, signerName: string): DraftReport {
  return { ...draft, signerName: limitText(signerName, MAX_NAME_LENGTH) };
}

export function setAuthorName(draft: DraftReport, authorName: string): DraftReport {
  return { ...draft, authorName: limitText(authorName, MAX_NAME_LENGTH) };
}

export function setAuthorSignature(draft: DraftReport, signature: Signature | null): DraftReport {
  const isSigned = signature !== null && !isSignatureEmpty(signature);
  return { ...draft, authorSignature: isSigned ? normalizeSignature(signature) : null };
}

/** Replaces the field with the same id, or appends it. */
export function setReportField(draft: DraftReport, field: LocalReportField): DraftReport {
  const limitedField = {
    ...field,
    label: limitText(field.label, MAX_FIELD_LABEL_LENGTH),
    value: limitText(field.value, MAX_FIELD_VALUE_LENGTH),
  };
  const reportFields = hasItem(draft.reportFields, field.id)
    ? updateItem(draft.reportFields, field.id, () => limitedField)
    : [...draft.reportFields, limitedField];
  assertWithinLimit('field_limit', reportFields.length);
  return { ...draft, reportFields };
}

export function removeReportField(draft: DraftReport, fieldId: string): DraftReport {
  return { ...draft, reportFields: removeItem(draft.reportFields, fieldId) };
}
