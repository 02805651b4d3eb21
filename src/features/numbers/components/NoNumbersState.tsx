import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { useIsOwner } from '@/src/shared/hooks/useSession';
import type { Action } from '@/src/shared/ui/Button';

import { NUMBER_SOURCES, type NumberSource } from '../lib/number-sources';

function createAction({ title, route }: NumberSource): Action {
  return { label: title, onPress: () => router.push(route) };
}

export function NoNumbersState(): ReactElement {
  const isOwner = useIsOwner();
  if (!isOwner) {
    return (
      <EmptyState
        icon="phone-classic"
        title="No business number yet"
        message="Ask the owner to assign you one, so you can call and text as the business."
      />
    );
  }
  return (
    <EmptyState
      icon="phone-classic"
      badgeIcon="plus"
      title="Add your first business number"
      message="Calls to it ring here, marked as business, and your own number stays private."
      action={createAction(NUMBER_SOURCES.new)}
      secondaryAction={createAction(NUMBER_SOURCES.port)}
    />
  );
}
