import { normalizeSearchText, splitSearchTerms } from './search';

export interface SearchableText {
  title: string;
  details?: string;
}

/**
 * Returns the items that contain every term of `query`. Those that match by title alone come
 * first, and each group keeps the order of `items`.
 */
export function searchReference<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => SearchableText,
): Item[] {
  // Without its plural ending, "cakes" also finds "cake".
  const terms = splitSearchTerms(query).map((term) => term.replace(/(\w{3})s$/, '$1'));
  function containsAllTerms(text: string): boolean {
    const normalizedText = normalizeSearchText(text);
    return terms.every((term) => normalizedText.includes(term));
  }

  const titleMatches: Item[] = [];
  const detailMatches: Item[] = [];
  for (const item of items) {
    const { title, details = '' } = getText(item);
    if (containsAllTerms(title)) titleMatches.push(item);
    else if (containsAllTerms(`${title} ${details}`)) detailMatches.push(item);
  }
  return [...titleMatches, ...detailMatches];
}
