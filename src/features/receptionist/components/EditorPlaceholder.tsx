import type { UseQueryResult } from '@tanstack/react-query';

import { QueryContent } from '@/src/shared/components/QueryContent';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { Screen } from '@/src/shared/layout/Screen';
import { navigateBack } from '@/src/shared/layout/StackHeader';

interface EditorPlaceholderProps {
  title: string;
  query: UseQueryResult<unknown>;
}

/** Replaces an editor while `query` is loading or has failed, or when its data lacks the row. */
export function EditorPlaceholder({ title, query }: EditorPlaceholderProps) {
  return (
    <Screen title={title}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon="trash-can-outline"
            title="This was deleted"
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
