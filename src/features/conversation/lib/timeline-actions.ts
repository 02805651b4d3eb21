import type { FailedTextActions } from '../hooks/useFailedTextActions';
import type { TextLink } from './links';

/** What a timeline row can do. An optional action is absent when it is unavailable. */
export interface TimelineActions {
  openDetails: (entryId: string) => void;
  openLink: (link: TextLink) => void;
  deleteText: FailedTextActions['deleteText'];
  retryText?: FailedTextActions['retryText'];
  callBack?: () => void;
  optOut?: () => void;
}
