import { z } from 'zod';

import { createRequiredTextSchema, createTextSchema } from './validation';
import {
  MAX_FIELD_LABEL_LENGTH,
  MAX_FIELD_VALUE_LENGTH,
  MAX_SUBJECT_LENGTH,
  MAX_ZONE_NAME_LENGTH,
} from '../constants/limits';
import type { ReportClient } from '../types/localReport';

export const reportTypeSchema = z.enum(['vehicle', 'housing', 'free']);
export const directionSchema = z.enum(['move_in', 'move_out']);

export const setupSchema = z.object({
  type: reportTypeSchema,
  direction: directionSchema,
  subject: createRequiredTextSchema(MAX_SUBJECT_LENGTH),
  client: z.custom<ReportClient>(Boolean),
});

export const zoneNameSchema = z.object({
  name: createRequiredTextSchema(MAX_ZONE_NAME_LENGTH, 'capture.zone.nameRequired'),
});

export const reportFieldSchema = z.object({
  id: z.string(),
  label: createRequiredTextSchema(MAX_FIELD_LABEL_LENGTH, 'capture.fields.labelRequired'),
  text: createTextSchema(MAX_FIELD_VALUE_LENGTH),
  unit: z.string().optional(),
});
