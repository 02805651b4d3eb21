const MAX_SHORT_NAME_LENGTH = 24;

/** A heading shows a long name one text size smaller. */
export function isLongName(name: string): boolean {
  return name.length > MAX_SHORT_NAME_LENGTH;
}

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}
