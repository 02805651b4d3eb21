import { avatarColors } from '@/src/theme';

/** First letters of the first and last words. Empty when `name` has no letters, as in a phone number. */
export function extractInitials(name: string): string {
  const letters = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}/u) ?? []);
  return letters
    .filter((_, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}

export function getAvatarColors(id: string): (typeof avatarColors)[number] {
  const hash = [...id].reduce(
    (value, character) => (value * 31 + character.charCodeAt(0)) >>> 0,
    0,
  );
  return avatarColors[hash % avatarColors.length] ?? avatarColors[0];
}
