const HONORIFIC = /^(?:dr|mr|mrs|ms|mx|miss|prof|rev|fr|sir|capt|sgt)\.?$/i;
const NAME_SUFFIX = /^(?:jr|sr|ii|iii|iv|md|dds|phd|esq|cpa|rn)\.?$/i;
const INITIAL = /^\p{L}\.?$/u;
const CONJUNCTION = /^(?:&|and)$/i;
const COMPANY_WORDS = new Set(
  `the inc llc llp ltd co corp company group associates partners sons services service solutions
  supply supplies store shop market cafe café coffee bakery restaurant pizza bar grill hotel salon
  studio gym laundry cleaners cleaning plumbing electric roofing construction landscaping hardware
  auto motors dental clinic medical pharmacy hospital bank insurance realty property properties
  management apartments office center school church city county department`.split(/\s+/),
);

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => /[\p{L}&]/u.test(word));
}

function isCompanyName(name: string): boolean {
  return name
    .toLowerCase()
    .split(/[\s.,]+/)
    .some((word) => COMPANY_WORDS.has(word));
}

/** Returns the name by which a text addresses a person, or null for a company or a non-name. */
export function getGreetingName(name: string, company = ''): string | null {
  if (name.toLowerCase() === company.toLowerCase()) return null;
  // A parenthesis or a spaced dash starts a remark, as in "Dana (dental office)".
  const [fullName = ''] = name.normalize().split(/\(| [-–—] /);
  if (isCompanyName(fullName) || /\d/.test(fullName)) return null;

  // "Kowalski, Ana" has the family name first, unlike "Ana Kowalski, DDS".
  const [beforeComma = '', afterComma = ''] = fullName.split(',');
  const givenWords = splitWords(afterComma).filter((word) => !NAME_SUFFIX.test(word));
  const words = givenWords.length > 0 ? givenWords : splitWords(beforeComma);
  const nameWords = words.filter((word) => !HONORIFIC.test(word) && !CONJUNCTION.test(word));

  const [firstWord] = nameWords;
  if (!firstWord) return null;
  // After an honorific, a single word is the family name: "Dr. Kowalski".
  if (nameWords.length === 1 && givenWords.length === 0) return words.join(' ');
  return INITIAL.test(firstWord) ? null : firstWord;
}
