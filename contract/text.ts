/** Composes Hangul (NFC), collapses whitespace, drops zero-width spaces and trims. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200B\u2060]/g, '')
    .replace(/[\s\u3164]+/g, ' ')
    .trim();
}

/** Counts Unicode code points, the unit that `firestore.rules` also uses. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Splits `text` into lower-case words in any script. Inner apostrophes and hyphens are kept. */
export function splitWords(text: string): string[] {
  const normalized = normalizeText(text).toLowerCase().replace(/’/g, "'");
  return normalized.match(/[\p{L}\p{N}]+(?:['-][\p{L}\p{N}]+)*/gu) ?? [];
}

/** Joins transcript segments with single spaces, skipping empty ones. */
export function joinText(...segments: string[]): string {
  return normalizeText(segments.join(' '));
}

export function sumTextLengths(items: readonly { text: string }[]): number {
  return items.reduce((total, item) => total + item.text.length, 0);
}
