import type { SavedReplyInput } from '@/src/api/saved-replies';

/** The texts keep to the GSM alphabet: a curly apostrophe would shorten each SMS segment. */
export const STARTER_REPLIES: SavedReplyInput[] = [
  {
    title: 'Thanks for reaching out',
    body: 'Hi {first name}, thanks for contacting {business name}. This is {my name}. How can I help?',
  },
  {
    title: 'Call you back',
    body: "Hi {first name}, I'm with a customer right now and will call you back shortly.",
  },
  {
    title: 'Thank you',
    body: 'Thanks, {first name}! Text us here any time you need {business name}.',
  },
];
