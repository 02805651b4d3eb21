/** The two ways to add a number. */
export const NUMBER_SOURCES = {
  new: {
    icon: 'phone-plus-outline',
    title: 'Get a new number',
    description: 'Pick a local number and take calls in about a minute.',
    route: '/numbers/search',
  },
  port: {
    icon: 'phone-sync-outline',
    title: 'Port my number',
    description: 'Keep the number your customers know. It keeps working while it moves.',
    route: '/ports/new',
  },
} as const;

export type NumberSource = (typeof NUMBER_SOURCES)[keyof typeof NUMBER_SOURCES];
