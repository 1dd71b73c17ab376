/** Escapes `email`, so that a "?" or "&" in it cannot add a header to the message. */
export function buildMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** Drops separators, and the "(0)" trunk prefix of a number such as "+33 (0)6 12 34 56 78". */
export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}
