export const CODE_LENGTH = 6;

/** Returns the digits of typed or pasted `text`, at most CODE_LENGTH of them. */
export function extractCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}
