import { z } from 'zod';

import { SIGN_IN_CODE_LENGTH } from '../constants/limits';
import type { TranslationKey } from '../locales';

export const passwordFormSchema = z.object({
  password: z.string().min(1, 'auth.password.required' satisfies TranslationKey),
});

/** Keeps the digits of typed or pasted `text`, such as " 123 456". */
export function parseSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
