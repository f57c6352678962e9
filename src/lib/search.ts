// Unicode normalization does not decompose these characters.
const ASCII_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTER = new RegExp(`[${Object.keys(ASCII_REPLACEMENTS).join('')}]`, 'g');
const COMBINING_ACCENT = /[\u0300-\u036f]/g;

/** Folds case, accents, typographic quotes and spacing, for searching and for matching names. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT, '')
    .replace(REPLACED_CHARACTER, (character) => ASCII_REPLACEMENTS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}

/** A text matches `query` when its normalized form contains every returned term. */
export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}
