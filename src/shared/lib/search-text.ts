/** Folds case, accents and curly apostrophes, for comparing a search query with a text. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').replaceAll('’', "'").toLowerCase();
}

/** Creates a predicate for the texts that contain every word of `query`. A blank one matches all. */
export function createWordMatcher(query: string): (text: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (text) => {
    const normalizedText = normalizeSearchText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}

interface SearchTarget {
  name?: string;
  company?: string;
  phones: string[];
}

/** Matches as the server does: every word of `query` in the name or company, or its digits in a phone. */
export function createSearchMatcher(query: string): (target: SearchTarget) => boolean {
  const normalizedQuery = normalizeSearchText(query).trim();
  if (normalizedQuery === '') return () => true;
  const matchesWords = createWordMatcher(query);
  const phoneText = normalizedQuery.replace(/^tel:/, '');
  const digits = /\p{L}/u.test(phoneText) ? '' : phoneText.replace(/\D/g, '');

  return ({ name = '', company = '', phones }) => {
    if (digits !== '' && phones.some((phone) => phone.includes(digits))) return true;
    return matchesWords(`${name} ${company}`);
  };
}
