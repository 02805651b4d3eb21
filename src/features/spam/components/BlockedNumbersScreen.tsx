import { useState, type ReactElement } from 'react';

import { QueryContent } from '@/src/shared/components/QueryContent';
import { SectionedList } from '@/src/shared/components/SectionedList';
import { Banner } from '@/src/shared/feedback/Banner';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { Screen } from '@/src/shared/layout/Screen';
import { FloatingButton } from '@/src/shared/ui/FloatingButton';

import { useBlockedNumbers } from '../hooks/useBlockedNumbers';
import { useBlockingOffNotice } from '../hooks/useBlockingOffNotice';
import { useSpamActions } from '../hooks/useSpamActions';
import { BlockedNumberRow } from './BlockedNumberRow';
import { BlockNumberSheet } from './BlockNumberSheet';

export function BlockedNumbersScreen(): ReactElement {
  const query = useBlockedNumbers();
  const { unblockRemotes } = useSpamActions();
  const blockingOffNotice = useBlockingOffNotice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const numbers = query.data ?? [];
  const hasNumbers = numbers.length > 0;
  const addAction = { label: 'Block a number', onPress: () => setIsSheetOpen(true) };

  return (
    <>
      <Screen
        title="Blocked numbers"
        scroll={!hasNumbers}
        onRefresh={query.refetch}
        floatingButton={hasNumbers && <FloatingButton icon="plus" {...addAction} />}
      >
        {blockingOffNotice && (
          <Banner
            variant={hasNumbers ? 'bar' : 'card'}
            title="Spam blocking is off"
            message={blockingOffNotice}
          />
        )}
        {hasNumbers ? (
          <SectionedList
            query={query}
            rows={numbers}
            getSectionLabel={() => 'For your whole team'}
            renderRow={(number) => <BlockedNumberRow number={number} onUnblock={unblockRemotes} />}
          />
        ) : (
          <QueryContent query={query} skeleton={<ListSkeleton avatar={false} />}>
            {() => (
              <EmptyState
                icon="shield-check-outline"
                title="No blocked numbers"
                message="Numbers your team marks as spam show up here, along with reported numbers that tried to reach you."
                action={addAction}
              />
            )}
          </QueryContent>
        )}
      </Screen>
      <BlockNumberSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
