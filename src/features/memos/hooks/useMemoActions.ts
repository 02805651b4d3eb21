import type { Memo } from '@/src/api/memos';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useCurrentMember } from '@/src/shared/hooks/useSession';

import { removePrompt } from '../lib/draft-store';
import type { MemoValues } from '../lib/memo-form';
import { buildNewMemo, type MemoSubject } from '../lib/memo-subject';
import { enqueueChange } from '../lib/queue-store';

interface MemoActions {
  addMemo(values: MemoValues): void;
  editMemo(memo: Memo, text: string): void;
  /** Resolves to whether the user confirmed. */
  confirmDeleteMemo(memo: Memo): Promise<boolean>;
}

export function useMemoActions(subject: MemoSubject): MemoActions {
  const { kind, id, partyName } = subject;
  const member = useCurrentMember();
  const confirm = useConfirm();

  return {
    addMemo({ text, contactName }) {
      const memo = buildNewMemo(subject, member, text);
      enqueueChange({ kind: 'create', memo, partyName, contactName });
      if (kind === 'call') removePrompt(id);
    },
    editMemo(memo, text) {
      if (text === memo.text) return;
      const editedAt = new Date().toISOString();
      enqueueChange({ kind: 'update', memo: { ...memo, text, editedAt }, partyName });
    },
    async confirmDeleteMemo(memo) {
      const isConfirmed = await confirm({
        title: 'Delete this memo?',
        message: 'This deletes it for your whole team.',
        confirmLabel: 'Delete',
        destructive: true,
      });
      if (isConfirmed) enqueueChange({ kind: 'delete', memo, partyName });
      return isConfirmed;
    },
  };
}
