import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { QueryContent } from '@/src/shared/components/QueryContent';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { useRunWhenFocused } from '@/src/shared/hooks/useRunWhenFocused';
import { Screen } from '@/src/shared/layout/Screen';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { Button } from '@/src/shared/ui/Button';

import { useChecklist, useChecklistDismissal, useIsChecklistOpen } from '../hooks/useChecklist';
import { ChecklistSteps } from './ChecklistSteps';

export function ChecklistScreen(): ReactElement {
  const isOpen = useIsChecklistOpen();
  // The screen stays when the last step is done, to show the result.
  const [wasOpenOnMount] = useState(isOpen);
  const query = useChecklist();
  const dismissal = useChecklistDismissal();
  const runWhenFocused = useRunWhenFocused();

  if (!wasOpenOnMount) return <Redirect href="/calls" />;
  return (
    <Screen
      title="Set up"
      onRefresh={query.refetch}
      footer={query.data?.state === 'completed' && <Button label="Done" onPress={navigateBack} />}
    >
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={4} />}>
        {(checklist) => <ChecklistSteps checklist={checklist} />}
      </QueryContent>
      {isOpen && query.data && (
        <Button
          label="Hide this checklist"
          variant="text"
          loading={dismissal.isPending}
          onPress={() => dismissal.mutate(true, { onSuccess: () => runWhenFocused(navigateBack) })}
        />
      )}
    </Screen>
  );
}
