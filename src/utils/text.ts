// Control characters other than tab and line feed, and lone surrogates, which are invalid in UTF-8.
const INVALID_CHARACTERS = /[\u0000-\u0008\u000B-\u001F\u007F-\u009F\uD800-\uDFFF]/gu;
const COMBINING_ACCENTS = /[\u0300-\u036F]/g;

// NFKD does not decompose these characters, but the server's search equates them.
const CHARACTER_EQUIVALENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

export const NO_BREAK_SPACE = '\u00A0';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function removeInvalidCharacters(text: string): string {
  return text.replace(INVALID_CHARACTERS, '');
}

/** Returns text that the server accepts: valid characters only, at most `maxLength` code points. */
export function limitText(text: string, maxLength: number): string {
  return Array.from(removeInvalidCharacters(text)).slice(0, maxLength).join('');
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(/[^ -~]/g, (character) => CHARACTER_EQUIVALENTS[character] ?? character);
}

/** Whether each word of `searchText` occurs in one of `values`, ignoring case and accents. */
export function matchesSearch(searchText: string, values: (string | null)[]): boolean {
  if (isBlank(searchText)) return true;
  // People type plate numbers with or without their hyphens.
  const text = normalizeSearchText(values.join(' ')).replaceAll('-', '');
  return normalizeSearchText(searchText)
    .split(/[\s-]+/)
    .every((word) => text.includes(word));
}

/** Returns the first letters of the first and last words: "MP" for "Marc Petit". */
export function getInitials(name: string): string {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
