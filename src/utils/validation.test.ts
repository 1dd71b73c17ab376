import { emailSchema, nameSchema } from './validation';
import { MAX_NAME_LENGTH } from '../constants/limits';

describe('emailSchema', () => {
  it('trims and lowercases the address', () => {
    expect(emailSchema.parse(' Camille@Example.COM ')).toBe('camille@example.com');
  });

  it.each([
    [' ', 'errors.validation.emailRequired'],
    ['camille@example', 'errors.validation.emailInvalid'],
    ['camille laurent@example.com', 'errors.validation.emailInvalid'],
  ])('rejects %p with the key %s', (email, expectedKey) => {
    expect(emailSchema.safeParse(email).error?.issues[0].message).toBe(expectedKey);
  });
});

describe('nameSchema', () => {
  it('counts the length in code points', () => {
    expect(nameSchema.safeParse('😀'.repeat(MAX_NAME_LENGTH)).success).toBe(true);
  });

  it.each([' \u0085', 'a'.repeat(MAX_NAME_LENGTH + 1)])('rejects %p', (name) => {
    expect(nameSchema.safeParse(name).success).toBe(false);
  });
});
