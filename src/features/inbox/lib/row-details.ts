import type { Conversation } from '@/src/api/conversations';
import type { IconName } from '@/src/shared/ui/Icon';
import type { ColorName } from '@/src/theme';

import type { RowLabels } from '../hooks/useRowLabels';

export interface RowDetail {
  text: string;
  /** What a screen reader announces instead of `icon` and `text`. */
  accessibilityLabel?: string;
  icon?: IconName;
  color?: ColorName;
}

/** Lists the parts of a row's last line: business number, assignee and done marker. */
export function listRowDetails(
  conversation: Conversation,
  labels: RowLabels,
  hasDoneMarker: boolean,
): RowDetail[] {
  const details: RowDetail[] = [];
  const numberLabel = labels.getNumberLabel(conversation.numberId);
  const assigneeName = labels.getMemberName(conversation.assigneeId);
  if (numberLabel) details.push({ text: numberLabel });
  if (assigneeName) {
    details.push({
      text: assigneeName,
      accessibilityLabel: `Assigned to ${assigneeName}`,
      icon: 'account-check-outline',
    });
  }
  if (hasDoneMarker && conversation.isDone) {
    details.push({ text: 'Done', icon: 'check-circle-outline', color: 'success' });
  }
  return details;
}
