import { useEffect } from 'react';

import { useContact } from '@/src/features/contacts/hooks/useContact';
import { useCurrentMember } from '@/src/shared/hooks/useSession';

import { getDraft, setDraft } from '../lib/draft-store';
import { buildNewMemo, type MemoSubject } from '../lib/memo-subject';
import { addRejectedChange } from '../lib/queue-store';

interface ContactDraftWatcherProps {
  draftId: string;
  subject: MemoSubject;
}

/** Moves a draft to the unsaved memos when its contact is deleted, since no screen can open it. */
export function ContactDraftWatcher({ draftId, subject }: ContactDraftWatcherProps): null {
  const member = useCurrentMember();
  const isContactDeleted = useContact(subject.id).data === null;

  useEffect(() => {
    const draft = getDraft(draftId);
    if (!isContactDeleted || !draft) return;
    if (draft.text.trim()) {
      addRejectedChange({
        kind: 'create',
        memo: buildNewMemo(subject, member, draft.text),
        partyName: subject.partyName,
        reason: 'This contact was deleted.',
      });
    }
    setDraft(draftId, undefined);
  }, [isContactDeleted, draftId, subject, member]);

  return null;
}
