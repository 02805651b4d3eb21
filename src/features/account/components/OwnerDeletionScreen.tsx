import { useState, type ReactElement } from 'react';

import { useOpenStore } from '@/src/features/billing/hooks/useOpenStore';
import { useSubscriptions } from '@/src/features/billing/hooks/useSubscriptions';
import { canStillCharge } from '@/src/features/billing/lib/subscription-status';
import { Banner } from '@/src/shared/feedback/Banner';
import { useMembers } from '@/src/shared/hooks/useMembers';
import { useNumbers } from '@/src/shared/hooks/useNumbers';
import { useBusiness, useSession } from '@/src/shared/hooks/useSession';
import { Screen } from '@/src/shared/layout/Screen';
import { Button } from '@/src/shared/ui/Button';
import { ExplanationRow } from '@/src/shared/ui/ExplanationRow';
import { ListGroup } from '@/src/shared/ui/ListGroup';

import { describeNumberLoss, describeTeamLoss } from '../lib/losses';
import { BusinessDeletionSheet } from './BusinessDeletionSheet';

export function OwnerDeletionScreen(): ReactElement {
  const { email } = useSession();
  const business = useBusiness();
  const numbers = useNumbers().data;
  const members = useMembers().data;
  const subscriptions = useSubscriptions().data;
  const openStore = useOpenStore();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // A list that has not loaded counts as not empty, so that no warning is missed.
  const hasNumbers = numbers?.length !== 0;
  const hasSubscriptions = subscriptions?.some(canStillCharge) ?? true;
  const hasEmployees = members?.length !== 1;

  return (
    <Screen
      title="Delete account"
      footer={
        <Button
          label="Delete account and business"
          variant="destructive"
          onPress={() => setIsSheetVisible(true)}
        />
      }
    >
      <Banner
        tone="error"
        title={`This also deletes ${business.name}`}
        message="You own the business, so it goes with your account. This can’t be undone."
      />
      {(hasNumbers || hasSubscriptions) && (
        <ListGroup label="Do this first">
          {hasNumbers && (
            <ExplanationRow
              icon="swap-horizontal"
              tone="warning"
              title="Port out numbers to keep"
              message="Wait until your new carrier has them. A released number can’t be ported."
            />
          )}
          {hasSubscriptions && (
            <ExplanationRow
              icon="credit-card-outline"
              tone="warning"
              title="Cancel your subscriptions"
              message="The store keeps billing you until you cancel there."
              onPress={() => openStore()}
            />
          )}
        </ListGroup>
      )}
      <ListGroup label="What gets deleted">
        {hasNumbers && (
          <ExplanationRow
            icon="phone-off-outline"
            tone="error"
            title="Your numbers"
            message={describeNumberLoss(numbers)}
          />
        )}
        {hasEmployees && (
          <ExplanationRow
            icon="account-group-outline"
            tone="error"
            title="Your team"
            message={describeTeamLoss(members)}
          />
        )}
        <ExplanationRow
          icon="history"
          tone="error"
          title="All history and setup"
          message="Calls, recordings, voicemails, texts, photos, contacts, memos and greetings."
        />
        <ExplanationRow
          icon="account-remove-outline"
          tone="error"
          title="Your account"
          message={`${email} is erased, and every phone is signed out.`}
        />
      </ListGroup>
      <BusinessDeletionSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}
