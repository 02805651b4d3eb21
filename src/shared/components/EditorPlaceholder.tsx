import type { UseQueryResult } from '@tanstack/react-query';

import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { Screen } from '@/src/shared/layout/Screen';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import type { IconName } from '@/src/shared/ui/Icon';

import { QueryContent } from './QueryContent';

const DELETED_STATE = { icon: 'trash-can-outline', title: 'This was deleted' } as const;

interface EditorPlaceholderProps {
  title: string;
  query: UseQueryResult<unknown>;
  notFound?: { icon: IconName; title: string; message?: string };
}

/** Replaces an editor while `query` is loading or has failed, or when its data lacks the row. */
export function EditorPlaceholder({
  title,
  query,
  notFound = DELETED_STATE,
}: EditorPlaceholderProps) {
  return (
    <Screen title={title}>
      <QueryContent query={query}>
        {() => <EmptyState {...notFound} action={{ label: 'Go back', onPress: navigateBack }} />}
      </QueryContent>
    </Screen>
  );
}
