/** A phrase that ends with a colon, such as "Walls:", starts a line. The trailing space lets typing go on. */
export function appendPhrase(note: string, phrase: string): string {
  const text = note.replace(/ +$/, '');
  if (text === '' || text.endsWith('\n')) return `${text}${phrase} `;
  if (phrase.endsWith(':')) return `${text}\n${phrase} `;
  if (/[.!?]$/.test(text)) return `${text} ${phrase} `;

  const separator = /[:,;]$/.test(text) ? ' ' : ', ';
  return `${text}${separator}${phrase.toLowerCase()} `;
}
