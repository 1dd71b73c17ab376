import { z } from 'zod';

import { directionSchema, reportTypeSchema } from './captureSchemas';
import { LOCAL_REPORT_SCHEMA_VERSION, type LocalReport } from '../types/localReport';

const pointSchema = z.object({ x: z.number(), y: z.number() });

const signatureSchema = z.object({
  width: z.number(),
  height: z.number(),
  strokes: z.array(z.array(pointSchema)),
});

const captureSchema = z.object({
  id: z.string(),
  takenAt: z.string(),
  captureSource: z.enum(['camera', 'library']),
});

const photoSchema = captureSchema.extend({
  fileName: z.string(),
  thumbnailFileName: z.string(),
  width: z.number(),
  height: z.number(),
  damageMarkers: z.array(pointSchema),
});

const linkedZoneSchema = z.object({
  id: z.string(),
  name: z.string(),
  note: z.string(),
  condition: z.enum(['good', 'worn', 'damaged']).nullable(),
  photos: z.array(photoSchema),
});

const zoneSchema = linkedZoneSchema.extend({
  linkedZoneId: z.string().nullable(),
  pendingPhotos: z.array(captureSchema.extend({ uri: z.string() })),
});

const reportFieldSchema = z.object({
  id: z.string(),
  label: z.string(),
  value: z.string(),
});

const reportHeaderSchema = z.object({
  id: z.string(),
  type: reportTypeSchema,
  direction: directionSchema.nullable(),
  subject: z.string(),
});

const reportLinkSchema = reportHeaderSchema.extend({ signedAt: z.string() });

const reportBaseSchema = reportHeaderSchema.extend({
  schemaVersion: z.literal(LOCAL_REPORT_SCHEMA_VERSION),
  workspaceId: z.string(),
  client: z.object({
    id: z.string(),
    name: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
  }),
  authorName: z.string(),
  authorSignature: signatureSchema.nullable(),
  signerName: z.string(),
  generalComment: z.string(),
  reportFields: z.array(reportFieldSchema),
  zones: z.array(zoneSchema),
  createdAt: z.string(),
  uploadedPhotoIds: z.array(z.string()),
});

const draftSchema = reportBaseSchema.extend({
  status: z.literal('draft'),
  linkedReport: reportLinkSchema
    .extend({ reportFields: z.array(reportFieldSchema), zones: z.array(linkedZoneSchema) })
    .nullable(),
});

const signedReportSchema = reportBaseSchema.extend({
  status: z.enum(['sending', 'failed']),
  failureReason: z
    .enum(['upload_failed', 'insufficient_credits', 'removed_from_team', 'rejected'])
    .nullable(),
  attemptCounts: z.record(z.string(), z.number()),
  linkedReport: reportLinkSchema.nullable(),
  signature: signatureSchema,
  signedAt: z.string(),
  language: z.enum(['en', 'fr']),
  timeZone: z.string(),
  idempotencyKey: z.string(),
});

export const localReportSchema: z.ZodType<LocalReport> = z.discriminatedUnion('status', [
  draftSchema,
  signedReportSchema,
]);
