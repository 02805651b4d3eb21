import type { ReactElement } from 'react';

import { Banner } from '@/src/shared/feedback/Banner';
import { useBusiness, useSession } from '@/src/shared/hooks/useSession';
import { Screen } from '@/src/shared/layout/Screen';
import { Button } from '@/src/shared/ui/Button';
import { ExplanationRow } from '@/src/shared/ui/ExplanationRow';
import { ListGroup } from '@/src/shared/ui/ListGroup';

import { useConfirmAccountDeletion } from '../hooks/useConfirmAccountDeletion';

export function EmployeeDeletionScreen(): ReactElement {
  const { email } = useSession();
  const business = useBusiness();
  const { confirmDeletion, isDeleting } = useConfirmAccountDeletion();

  return (
    <Screen
      title="Delete account"
      footer={
        <Button
          label="Delete my account"
          variant="destructive"
          loading={isDeleting}
          onPress={confirmDeletion}
        />
      }
    >
      <Banner
        tone="error"
        title={`You’ll leave ${business.name}`}
        message="To come back, you’ll need a new invitation from the owner."
      />
      <ListGroup label="What gets deleted">
        <ExplanationRow
          icon="account-remove-outline"
          tone="error"
          title="Your account"
          message={`${email} is erased, and every phone is signed out.`}
        />
        <ExplanationRow
          icon="phone-off-outline"
          tone="error"
          title="Your extension"
          message="Calls that would ring only you go to voicemail."
        />
        <ExplanationRow
          icon="cellphone-remove"
          tone="error"
          title="Unsent work on this phone"
          message="Drafts, and any texts or memos that haven’t gone out."
        />
      </ListGroup>
      <ListGroup label="What the business keeps">
        <ExplanationRow
          icon="history"
          title="Your calls, texts and memos"
          message="They stay in the team’s history, under your name."
        />
      </ListGroup>
    </Screen>
  );
}
