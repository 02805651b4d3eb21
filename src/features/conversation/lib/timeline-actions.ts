import type { SheetAction } from '@/src/shared/feedback/ActionSheet';

import { splitIntoSpans, type TextLink } from './links';

/** What a timeline row can do. An optional action is absent when it is unavailable. */
export interface TimelineActions {
  openDetails: (entryId: string) => void;
  openLink: (link: TextLink) => void;
  deleteText: (entryId: string) => Promise<void>;
  deleteNote: (entryId: string) => Promise<void>;
  retryText?: (entryId: string) => void;
  callBack?: () => void;
  optOut?: () => void;
}

/** Repeats the links of `body` as sheet actions, since a screen reader cannot reach one in a row. */
export function listLinkActions(body: string, { openLink }: TimelineActions): SheetAction[] {
  return splitIntoSpans(body).flatMap(({ text, link }): SheetAction[] =>
    link ? [{ label: text, icon: 'open-in-new', onPress: () => openLink(link) }] : [],
  );
}
