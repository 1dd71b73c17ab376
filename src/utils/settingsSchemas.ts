import { z } from 'zod';

import { countCodePoints } from './text';
import { createTextSchema, emailSchema, nameSchema } from './validation';
import {
  MAX_COMPANY_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../constants/limits';
import type { TranslationKey } from '../locales';

const MESSAGE_KEYS = {
  passwordTooShort: 'settings.password.tooShort',
  passwordTooLong: 'settings.password.tooLong',
  duplicateAddress: 'settings.extraAddresses.duplicate',
} satisfies Record<string, TranslationKey>;

export const profileSchema = z.object({ displayName: nameSchema });

export const newPasswordSchema = z.object({
  password: z
    .string()
    .refine((text) => countCodePoints(text) >= MIN_PASSWORD_LENGTH, MESSAGE_KEYS.passwordTooShort)
    .refine((text) => countCodePoints(text) <= MAX_PASSWORD_LENGTH, MESSAGE_KEYS.passwordTooLong),
});

export const companySchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  address: createTextSchema(MAX_COMPANY_ADDRESS_LENGTH),
});

export function createExtraAddressSchema(existingAddresses: string[]) {
  return z.object({
    address: emailSchema.refine(
      (address) => !existingAddresses.includes(address),
      MESSAGE_KEYS.duplicateAddress
    ),
  });
}
