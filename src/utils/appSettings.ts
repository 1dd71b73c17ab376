import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/ });

/** Release builds of both platforms block cleartext HTTP, so any other scheme is rejected. */
export function parseUrlSetting(variableName: string, value: string | undefined): string {
  const result = httpsUrlSchema.safeParse(value);
  if (!result.success) {
    throw new Error(
      `${variableName} must be an https URL, received ${JSON.stringify(value)}. ` +
        'Set it in .env (see .env.example) and build again.'
    );
  }
  return result.data.replace(/\/+$/, '');
}
