/** Formats as "1 text" or "1,200 texts". The plural of `noun` must be `noun` plus "s". */
export function formatQuantity(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
