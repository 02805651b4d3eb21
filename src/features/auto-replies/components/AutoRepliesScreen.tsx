import { NoNumbersState } from '@/src/features/numbers/components/NoNumbersState';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { Screen } from '@/src/shared/layout/Screen';
import { Text } from '@/src/shared/ui/Text';

import { useAutoReplies } from '../hooks/useAutoReplies';
import { AutoRepliesCard } from './AutoRepliesCard';

export function AutoRepliesScreen() {
  const query = useAutoReplies();
  return (
    <Screen title="Auto-replies" onRefresh={query.refetch}>
      <QueryContent query={query}>
        {(numbers) =>
          numbers.length > 0 ? (
            <>
              <Text color="textSecondary">
                Text customers back right away when you miss their call or your team is offline.
              </Text>
              {numbers.map((replies) => (
                <AutoRepliesCard key={replies.numberId} replies={replies} />
              ))}
            </>
          ) : (
            <NoNumbersState />
          )
        }
      </QueryContent>
    </Screen>
  );
}
