import { z } from 'zod';

import { emailSchema } from './validation';
import type { TranslationKey } from '../locales';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailFormSchema = z.object({ email: emailSchema });

export const passwordFormSchema = z.object({
  password: z.string().min(1, 'auth.password.required' satisfies TranslationKey),
});

/** Keeps the digits of typed or pasted `text`, such as " 123 456". */
export function parseSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
