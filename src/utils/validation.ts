import { z } from 'zod';

import { countCodePoints, removeInvalidCharacters } from './text';
import {
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHONE_LENGTH,
} from '../constants/limits';
import type { TranslationKey } from '../locales';

const MESSAGE_KEYS = {
  required: 'errors.validation.required',
  tooLong: 'errors.validation.tooLong',
  nameRequired: 'errors.validation.nameRequired',
  emailRequired: 'errors.validation.emailRequired',
  emailInvalid: 'errors.validation.emailInvalid',
} satisfies Record<string, TranslationKey>;

/** Trimmed text of at most `maxLength` code points; may be empty. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(removeInvalidCharacters)
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, MESSAGE_KEYS.tooLong);
}

export function createRequiredTextSchema(
  maxLength: number,
  requiredMessageKey: TranslationKey = MESSAGE_KEYS.required
) {
  return createTextSchema(maxLength).min(1, requiredMessageKey);
}

export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH, MESSAGE_KEYS.nameRequired);

export const emailSchema = createRequiredTextSchema(MAX_EMAIL_LENGTH, MESSAGE_KEYS.emailRequired)
  .toLowerCase()
  .pipe(z.email(MESSAGE_KEYS.emailInvalid));

export const emailFormSchema = z.object({ email: emailSchema });

export const clientSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  phone: createTextSchema(MAX_PHONE_LENGTH),
  notes: createTextSchema(MAX_NOTE_LENGTH),
});

export type ClientFormValues = z.infer<typeof clientSchema>;
