import { randomUUID } from 'expo-crypto';

import type { Memo, MemoScope } from '@/src/api/memos';
import type { Call, Member } from '@/src/api/types';
import { getFirstName } from '@/src/shared/lib/names';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';

/** The contact or call that memos are written about. */
export interface MemoSubject extends MemoScope {
  partyName: string;
  contactId: string | null;
  /** Whether a new memo also saves the number as a contact. */
  isUnknownNumber: boolean;
}

export function getCallSubject(call: Call): MemoSubject {
  const { name, phoneNumber } = describeRemoteParty(call);
  return {
    kind: 'call',
    id: call.id,
    partyName: name,
    contactId: call.contact?.id ?? null,
    isUnknownNumber: !call.contact && phoneNumber !== null,
  };
}

export function getContactSubject({ id, name }: { id: string; name: string }): MemoSubject {
  return { kind: 'contact', id, partyName: name, contactId: id, isUnknownNumber: false };
}

export function buildNewMemo(
  { kind, id, contactId }: MemoSubject,
  author: Member,
  text: string,
): Memo {
  return {
    id: randomUUID(),
    contactId,
    callId: kind === 'call' ? id : null,
    authorId: author.id,
    authorName: author.displayName,
    text,
    createdAt: new Date().toISOString(),
    editedAt: null,
  };
}

export function describeAuthor({ authorName }: Memo): string {
  return authorName ? getFirstName(authorName) : 'Former teammate';
}
